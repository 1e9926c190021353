/** A phone has no browser history; `usePreventRemove` covers its ways back. See browserBack.web.ts. */
export function holdBrowserBack(_onBack: () => void): () => void {
  return () => undefined;
}
