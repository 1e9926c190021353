import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Span } from '../../services/elements';
import { FONT } from '../../services/platform/fonts';
import { readingParts } from '../../utils/hebrew/transliteration';
import { AppText } from '../common/AppText';

/** A word's transliteration, with the stressed syllable in bold. */
export function Reading({ ipa, isSmall }: { ipa: string; isSmall?: boolean }): ReactElement {
  return (
    <AppText
      testID={isSmall ? undefined : 'item-reading'}
      variant={isSmall ? 'body' : 'reading'}
      color="accent"
      centered
    >
      {readingParts(ipa).map(({ text, stressed }, index) => (
        <Span key={index} style={stressed && styles.stressed}>
          {text}
        </Span>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({ stressed: { fontFamily: FONT.printBold } });
