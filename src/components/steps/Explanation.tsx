import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { AppText } from '../common/AppText';

/** In characters. A paragraph is easier to read from a straight edge. */
const LONGEST_CENTERED = 100;

interface Props extends PropsWithChildren {
  title: string;
  text: string;
  /** Goes straight under the title, where a small screen still shows it. */
  lead?: ReactNode;
}

export function Explanation({ title, text, lead, children }: Props): ReactElement {
  return (
    <>
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      {lead}
      <AppText variant="lesson" centered={text.length <= LONGEST_CENTERED}>
        {text}
      </AppText>
      {children}
    </>
  );
}
