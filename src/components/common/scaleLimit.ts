/** Caps the system's text scaling. The web build shows the cap as an attribute, so that browser tests can scale text as a phone would. */
export function scaleLimit(maxScale: number | undefined): object | undefined {
  return maxScale === undefined ? undefined : { maxFontSizeMultiplier: maxScale, dataSet: { maxScale } };
}

// On Android, a cap alone would still let the line height grow.
export const NEVER_SCALED = { ...scaleLimit(1), allowFontScaling: false };
