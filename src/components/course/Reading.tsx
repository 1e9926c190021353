import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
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
        <Text key={index} style={stressed && styles.stressed}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({ stressed: { fontFamily: FONT.printBold } });
