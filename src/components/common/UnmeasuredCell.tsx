import type { ReactElement } from 'react';
import type { CellRendererProps } from 'react-native';
import { View } from '../../services/elements';

/** The `CellRendererComponent` of a list that is told where its cells are. */
export function UnmeasuredCell({ style, onFocusCapture, children }: CellRendererProps<unknown>): ReactElement {
  return (
    <View style={style} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
