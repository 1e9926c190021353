// The published types predate these options.
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string,
    options?: { keepFeatures?: string[]; keepAllGlyphs?: boolean; preserveNameIds?: number[] },
  ): Promise<Buffer>;
}
