import { useScreenReader } from '../../providers/useScreenReader';
import { typeset, typesetInColumn } from '../../utils/reader/typeset';

/**
 * A phone's screen reader goes by position, from left to right, and would read each line backwards. React Native's way
 * to set the order is behind a flag that is off. So for a screen reader each word has a line of its own.
 */
export function useTypeset(): typeof typeset {
  return useScreenReader() ? typesetInColumn : typeset;
}
