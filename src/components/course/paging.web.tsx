import type { ViewStyle } from 'react-native';
import type { Paging } from './paging';

/**
 * With `pagingEnabled`, each drawn child is a snap point. WebKit snaps again after a layout by the point's index, which a
 * list that draws only some pages keeps changing. So every page has a fixed point here, drawn or not.
 */
export function paging(count: number, width: number): Paging {
  return {
    style: { scrollSnapType: 'x mandatory' } as ViewStyle,
    ListHeaderComponent: (
      <>
        {Array.from({ length: count }, (_, page) => (
          <div
            key={page}
            style={{ position: 'absolute', left: page * width, width, height: 1, scrollSnapAlign: 'start' }}
          />
        ))}
      </>
    ),
  };
}
