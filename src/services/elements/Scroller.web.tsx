import type { ReactElement } from 'react';
import { View } from '.';
import { domElement } from './domElement';
import type { ScrollerProps } from './Scroller';
import type { OnMeasure } from './scrollMeasures';

function watchMeasures(area: HTMLElement, onMeasure: OnMeasure): () => void {
  const measure = (): void =>
    onMeasure({ height: area.clientHeight, contentHeight: area.scrollHeight, offset: area.scrollTop });
  const observer = new ResizeObserver(measure);
  for (const box of [area, ...area.children]) observer.observe(box);
  area.onscroll = measure;
  return () => observer.disconnect();
}

export function Scroller({
  contentContainerStyle,
  tabIndex,
  onMeasure,
  children,
  ...props
}: ScrollerProps): ReactElement {
  return domElement('div', 'view scroller', props, {
    tabIndex,
    ref: onMeasure && ((area: HTMLElement) => watchMeasures(area, onMeasure)),
    children: <View style={contentContainerStyle}>{children}</View>,
  });
}
