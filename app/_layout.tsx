import type { ReactElement } from 'react';
import { RootNavigator } from '../src/components/common/RootNavigator';
import { AppProviders } from '../src/providers/AppProviders';

export { ErrorScreen as ErrorBoundary } from '../src/components/common/ErrorScreen';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
