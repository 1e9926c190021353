export interface Installation {
  /** It runs from the home screen or the desktop, outside a browser tab. */
  isInstalled: boolean;
  /** Browsers install and keep only what comes over HTTPS, or from localhost. */
  canWorkOffline: boolean;
}

/** How the web app stands in this browser. A phone's app has all its files, and nothing to say. */
export function browserInstallation(): Installation | undefined {
  return undefined;
}

/** Has a browser keep the app's files, and its saved progress. Returns a function that calls off the request. */
export function keepOnDevice(): () => void {
  return () => undefined;
}

/** Reports whether every file is on the device, now and as that changes. Returns a function that stops it. */
export function watchOfflineCopy(report: (hasEveryFile: boolean) => void): () => void {
  report(true);
  return () => undefined;
}
