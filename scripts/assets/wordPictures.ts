import { icons } from '@iconify-json/fluent-emoji-flat';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { course } from '../../src/services/catalogue/course';
import { indexedPng } from './indexedPng';
import { render } from './render';

const FOLDER = 'assets/pictures';

/** 96 dp on a 3x screen. */
const SIDE = 288;

/** A thin pale rim, without which the dark theme would swallow black, a bed or a horse's mane. */
const RIM = `<filter id="rim" filterUnits="userSpaceOnUse" x="0" y="0" width="32" height="32">
  <feGaussianBlur in="SourceAlpha" stdDeviation="0.3"/>
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 0.965  0 0 0 0 0.88  0 0 0 12 -0.6"/>
  <feComponentTransfer><feFuncA type="discrete" tableValues="0 0.5 1"/></feComponentTransfer></filter>`;

function rimmed(icon: string): string {
  const body = icons.icons[icon]?.body;
  if (body === undefined) throw new Error(`Fluent Emoji Flat has no "${icon}".`);
  return `<g filter="url(#rim)">${body}</g>${body}`;
}

/** `woman_baby` is a woman with a small baby in front. The set's own parents differ in little but their shirts. */
function shapesOf(name: string): string {
  const [main = name, small] = name.split('_');
  if (!small) return rimmed(main);
  return `<g transform="translate(-1.5 -0.5) scale(0.86)">${rimmed(main)}</g>
    <g transform="translate(15 15) scale(0.54)">${rimmed(small)}</g>`;
}

/** Renders the Fluent Emoji picture that each word names, and no other. */
export function writeWordPictures(): void {
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  for (const name of new Set(course.words.flatMap(({ picture }) => picture ?? []))) {
    const image = render(RIM + shapesOf(name), 32, SIDE);
    writeFileSync(`${FOLDER}/${name}.png`, indexedPng(image));
  }
}
