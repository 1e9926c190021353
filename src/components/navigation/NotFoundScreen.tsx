import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { goHome } from './navigation';
import { Body, Screen } from '../common/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Page not found">
      <Body>
        <EmptyState
          icon="book-open-page-variant-outline"
          message="That page is not in this course. Your progress is safe."
        >
          <Button kind="filled" icon="home" label="Go home" onPress={goHome} />
        </EmptyState>
      </Body>
    </Screen>
  );
}
