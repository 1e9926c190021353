import { Asset } from 'expo-asset';

/** Not expo-font, which in a browser counts a font that failed as loaded, and in Safari doesn't wait for it. */
export async function loadFont(family: string, file: number): Promise<void> {
  document.fonts.add(await new FontFace(family, `url("${Asset.fromModule(file).uri}")`).load());
}
