// The published types predate `keepFeatures`.
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string,
    options?: { keepFeatures?: string[]; preserveNameIds?: number[] },
  ): Promise<Buffer>;
}
