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

/** Renders the Fluent Emoji picture that each word names, and no other. */
export function writeWordPictures(): void {
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  for (const name of new Set(course.words.flatMap(({ picture }) => picture ?? []))) {
    const body = icons.icons[name]?.body;
    if (body === undefined) throw new Error(`Fluent Emoji Flat has no "${name}".`);
    const image = render(`${RIM}<g filter="url(#rim)">${body}</g>${body}`, 32, SIDE);
    writeFileSync(`${FOLDER}/${name}.png`, indexedPng(image));
  }
}
