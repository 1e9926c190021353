import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT } from '../../services/platform/fonts';
import { readingParts } from '../../utils/hebrew/transliteration';
import { AppText } from '../common/AppText';

interface Props {
  ipa: string;
  isSmall?: boolean;
  /** It follows another reading of the same word. */
  isOther?: boolean;
}

/** A word's transliteration, with the stressed vowel in bold and underlined. */
export function Transliteration({ ipa, isSmall, isOther }: Props): ReactElement {
  return (
    <AppText
      testID={isSmall || isOther ? undefined : 'item-reading'}
      variant={isSmall ? 'body' : 'reading'}
      color="accent"
      centered
    >
      {isOther && 'or '}
      {readingParts(ipa).map(({ text, stressed }, index) =>
        stressed ? (
          <Text key={index} style={styles.stressed}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ stressed: { fontFamily: FONT.printBold, textDecorationLine: 'underline' } });
