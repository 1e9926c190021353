/** Runs work that the next frame does not need once that frame is drawn. Returns a way to call it off. */
export function afterPaint(work: () => void): () => void {
  let isWanted = true;
  requestAnimationFrame(() => setTimeout(() => isWanted && work()));
  return () => {
    isWanted = false;
  };
}
