import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import type { Sample } from '../../services/catalogue/itemCard';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { useRoom } from '../common/useLayout';
import { useCannotListen } from '../exercise/useCannotListen';

/** Examples that speak when tapped. */
export function SoundSamples({ samples }: { samples: Sample[] }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { speakUnasked } = useFeedback();
  const cannotListen = useCannotListen();
  const width = useRoom() / Math.min(2, samples.length) - SPACE.s;
  return (
    <View style={styles.samples}>
      {samples.map(({ hebrew, reading, audioAsset }) => (
        <Tappable
          key={hebrew}
          aria-label={`Play ${hebrew}, ${reading}`}
          onPress={() => speakUnasked(audioAsset)}
          style={styles.sample}
        >
          <HebrewText size={34}>{hebrew}</HebrewText>
          <AppText fitWidth={width}>{reading}</AppText>
          <Icon name={cannotListen ? 'ear-hearing-off' : 'volume-high'} color={colors.accent} size={20} />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  samples: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  sample: {
    ...boxStyle(colors),
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.s,
  },
}));
