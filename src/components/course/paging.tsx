import type { FlatListProps } from 'react-native';

export type Paging = Pick<FlatListProps<unknown>, 'pagingEnabled' | 'style' | 'ListHeaderComponent'>;

/** The props that bring a list to rest on one of its `count` pages. See paging.web.tsx. */
export function paging(_count: number, _width: number): Paging {
  return { pagingEnabled: true };
}
