import { Platform } from 'react-native';
import { spacedAfterFinalKaf } from '../../utils/hebrew/hebrewText';

/** A word as it is drawn. A browser needs the space, and a phone keeps its words exactly centred without. */
export const onItsLine = (text: string): string => (Platform.OS === 'web' ? spacedAfterFinalKaf(text) : text);
