import type { ReactElement } from 'react';
import { View, type CellRendererProps } from 'react-native';

/** The `CellRendererComponent` of a list that is told where its cells are. */
export function UnmeasuredCell({ style, onFocusCapture, children }: CellRendererProps<unknown>): ReactElement {
  return (
    <View style={style} {...{ onFocusCapture }}>
      {children}
    </View>
  );
}
