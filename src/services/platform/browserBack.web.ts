let onPop: (() => void) | undefined;

// Registered on import, so that it runs before the router's own listener and can hide the event from it.
window.addEventListener('popstate', (event) => {
  if (!onPop) return;
  event.stopImmediatePropagation();
  onPop();
});

/** Undoes the browser's Back and calls `onBack` instead, until the returned function is called. */
export function holdBrowserBack(onBack: () => void): () => void {
  let held: { state: unknown; url: string } | undefined;
  // The router updates the address just after the screen mounts.
  const timer = setTimeout(() => (held = { state: history.state, url: location.href }));
  onPop = () => {
    if (held) history.pushState(held.state, '', held.url);
    onBack();
  };
  return () => {
    clearTimeout(timer);
    onPop = undefined;
  };
}
