import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Body, Screen } from '../common/Screen';

/** Stands outside the providers, and draws no icon, since a font may be what failed. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Something went wrong" leading={null}>
      <Body>
        <AppText variant="lesson">The app could not show this page. Your saved progress is safe.</AppText>
        <Button kind="filled" label="Try again" onPress={() => void retry()} />
      </Body>
    </Screen>
  );
}
