/** Has the browser ask before it closes or reloads the page, until the returned function is called. */
export function askBeforeClosing(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
