/** Keeps the system's text size off a text. */
export const NEVER_SCALED = { allowFontScaling: false, maxFontSizeMultiplier: 1 };
