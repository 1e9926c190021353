import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { MaxScaleContext } from '../common/maxScale';
import type { Word } from '../../utils/course/course';
import { Appear } from '../common/Appear';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';
import { Transliteration } from '../course/Transliteration';
import { fittingScale, type Box } from '../exercise/fitText';

const MAX_PICTURE = 128;

/** The reward for having a go: a word's picture, reading and meaning. */
export function WordMeaning({ word, box, fontScale }: { word: Word; box: Box; fontScale: number }): ReactElement {
  const { picture, ipa, transliteration, meaning } = word;
  const pictureSize = picture ? Math.min(MAX_PICTURE, box.height, box.width * 0.35) : 0;
  const half = { width: box.width - pictureSize - SPACE.l, height: box.height / 2 };
  return (
    <Appear style={[styles.meaning, { minHeight: box.height }]}>
      {picture && <Picture name={picture} size={pictureSize} />}
      <View style={styles.words}>
        <MaxScaleContext value={fittingScale([transliteration, meaning], 'reading', half, fontScale)}>
          <Transliteration ipa={ipa} />
          <AppText variant="reading" centered>
            {meaning}
          </AppText>
        </MaxScaleContext>
      </View>
    </Appear>
  );
}

const styles = StyleSheet.create({
  meaning: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.l },
  words: { flexShrink: 1 },
});
