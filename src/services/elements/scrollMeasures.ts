import type { ScrollViewProps } from 'react-native';

export interface ScrollMeasures {
  height: number;
  contentHeight: number;
  offset: number;
}

export type OnMeasure = (change: Partial<ScrollMeasures>) => void;

type MeasuringProps = Required<
  Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'>
>;

/** The props that have React Native's scroll view or list report its measures. */
export function measuringProps(onMeasure: OnMeasure): MeasuringProps {
  return {
    onLayout: ({ nativeEvent }) => onMeasure({ height: nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => onMeasure({ contentHeight }),
    onScroll: ({ nativeEvent }) => onMeasure({ offset: nativeEvent.contentOffset.y }),
    scrollEventThrottle: 16,
  };
}
