import { Resvg, type RenderedImage } from '@resvg/resvg-js';

/** Draws SVG shapes that lie on a square of `grid` units as an image of `side` pixels. */
export function render(shapes: string, grid: number, side: number): RenderedImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${grid} ${grid}">${shapes}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: side }, font: { loadSystemFonts: false } }).render();
}
