import type { RenderedImage } from '@resvg/resvg-js';
import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Enough for a flat drawing's colours and a few shades along each edge. */
const PALETTE_SIZE = 48;

type Color = [red: number, green: number, blue: number, alpha: number];

const uint32s = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer).swap32();

function chunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32s(data.length), body, uint32s(crc32(body))]);
}

const channels = (pixel: number): Color => [pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255, pixel >>> 24];

function nearest(palette: Color[], color: Color): number {
  const distances = palette.map((entry) => Math.hypot(...entry.map((value, index) => value - (color[index] ?? 0))));
  return distances.indexOf(Math.min(...distances));
}

/** A square PNG in the image's commonest colours, from premultiplied RGBA. */
export function indexedPng({ pixels: rgba, width: side }: RenderedImage): Buffer {
  const pixels = Array.from({ length: side * side }, (_, index) => rgba.readUInt32LE(4 * index));
  const counts = new Map<number, number>();
  for (const pixel of pixels) counts.set(pixel, (counts.get(pixel) ?? 0) + 1);
  const commonest = [...counts].sort(([, a], [, b]) => b - a).map(([pixel]) => pixel);
  const palette = commonest.slice(0, PALETTE_SIZE).map(channels);
  const entryOf = new Map(commonest.map((pixel) => [pixel, nearest(palette, channels(pixel))]));
  // Each row starts with its filter, 0 for none.
  const rows = pixels.flatMap((pixel, index) => [...(index % side === 0 ? [0] : []), entryOf.get(pixel) ?? 0]);
  const straight = palette.flatMap(([red, green, blue, alpha]) =>
    [red, green, blue].map((value) => Math.round((value * 255) / (alpha || 255))),
  );
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', Buffer.concat([uint32s(side, side), Buffer.from([8, 3, 0, 0, 0])])),
    chunk('PLTE', Buffer.from(straight)),
    chunk('tRNS', Buffer.from(palette.map(([, , , alpha]) => alpha))),
    chunk('IDAT', deflateSync(Buffer.from(rows), { level: 9 })),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
