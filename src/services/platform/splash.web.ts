/** The cover is part of public/index.html, so that it shows before any script has come. */
export function holdSplash(): () => void {
  const cover = document.getElementById('cover');
  cover?.removeAttribute('hidden');
  return () => cover?.setAttribute('hidden', '');
}
