import type { PropsWithChildren, ReactElement } from 'react';
// Must listen to the browser's history before the router does.
import '../services/platform/browserBack';
import { CannotListenLapse } from './CannotListenLapse';
import { FeedbackProvider } from './FeedbackProvider';
import { LoadGate } from './LoadGate';
import { StorageNotices } from './StorageNotices';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <LoadGate>
      <CannotListenLapse />
      <ThemeProvider>
        <StorageNotices>
          <FeedbackProvider>{children}</FeedbackProvider>
        </StorageNotices>
      </ThemeProvider>
    </LoadGate>
  );
}
