// Written by `npm run assets`.
export const picturesFiles: Record<string, () => number> = {
};
