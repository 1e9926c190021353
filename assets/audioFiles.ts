// Written by `npm run assets`.
export const audioFiles: Record<string, () => number> = {
};
