import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { measuringProps, type OnMeasure } from './scrollMeasures';

export interface ScrollerProps extends Pick<
  ScrollViewProps,
  'children' | 'style' | 'contentContainerStyle' | 'testID' | 'alwaysBounceVertical'
> {
  /** In a browser, 0 lets a keyboard scroll it though it holds no control. */
  tabIndex?: 0;
  onMeasure?: OnMeasure;
}

/** Scrolls up and down. */
export function Scroller({ onMeasure, ...rest }: ScrollerProps): ReactElement {
  return <ScrollView {...rest} {...(onMeasure && measuringProps(onMeasure))} />;
}
