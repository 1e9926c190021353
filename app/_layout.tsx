import type { ReactElement } from 'react';
import { RootNavigator } from '../src/components/navigation/RootNavigator';
import { AppProviders } from '../src/providers/AppProviders';

export { ErrorScreen as ErrorBoundary } from '../src/components/navigation/ErrorScreen';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
