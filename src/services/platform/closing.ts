/** A phone gives an app no say in being closed. See closing.web.ts. */
export function askBeforeClosing(): () => void {
  return () => undefined;
}
