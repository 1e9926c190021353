export const CHIMES = { right: 'effect_right.m4a', wrong: 'effect_wrong.m4a' } as const;
export const SILENT_CLIP = 'effect_silence.m4a';

export function isChime(clip: string | undefined): boolean {
  return clip === CHIMES.right || clip === CHIMES.wrong;
}
