import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import type { Word } from '../../utils/course/course';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';
import { useLayout } from '../common/useLayout';
import { Transliteration } from './Transliteration';

const PICTURE_SIZE = { phone: 104, tablet: 144 };

/** A word's picture, beside its reading and meaning. */
export function WordSummary({ word, width }: { word: Word; width: number }): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View style={styles.summary}>
      {word.picture !== undefined && (
        <View testID="item-picture">
          <Picture name={word.picture} size={isTablet ? PICTURE_SIZE.tablet : PICTURE_SIZE.phone} />
        </View>
      )}
      <View style={styles.words}>
        <Transliteration ipa={word.ipa} />
        <AppText role="heading" variant="title" centered fitWidth={width}>
          {word.meaning}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.l,
  },
  words: { maxWidth: '100%' },
});
