import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '../common/AppText';

/** In characters. A paragraph is easier to read from a straight edge. */
const LONGEST_CENTERED = 100;

interface Props extends PropsWithChildren {
  title: string;
  text: string;
}

export function Explanation({ title, text, children }: Props): ReactElement {
  return (
    <>
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText variant="lesson" centered={text.length <= LONGEST_CENTERED}>
        {text}
      </AppText>
      {children}
    </>
  );
}
