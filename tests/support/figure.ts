/** Prints a share if FIGURES is set, and gives it back. */
export function figure(name, share) {
  if (process.env.FIGURES) process.stdout.write(`${name}: ${(100 * share).toFixed(1)}%\n`);
  return share;
}
