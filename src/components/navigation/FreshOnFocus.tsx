import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { Fresh } from '../../providers/TapGuard';

function FreshOnFocus({ children }: PropsWithChildren): ReactElement {
  return <Fresh of={useIsFocused()}>{children}</Fresh>;
}

/** A navigator's `screenLayout`: a screen that comes back, or is sliding away, takes no stray tap. */
export function freshOnFocus({ children }: PropsWithChildren): ReactElement {
  return <FreshOnFocus>{children}</FreshOnFocus>;
}
