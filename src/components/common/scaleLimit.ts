/** Keeps the system's text size off a text. The attribute tells browser tests, which scale text as a phone would. */
export const NEVER_SCALED = { allowFontScaling: false, maxFontSizeMultiplier: 1, dataSet: { maxScale: 1 } };
