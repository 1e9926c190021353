import type { ReactElement } from 'react';
import { Easing, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { Appear, type Motion } from '../common/Appear';
import type { Score } from '../../utils/lesson/score';
import { AppText } from '../common/AppText';
import { Frame, FRAME_INSET } from '../common/Frame';
import { fittedSize, HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { useHushOnLeaving } from '../common/useHushOnLeaving';
import { useLayout } from '../common/useLayout';
import { useOnArrival } from '../exercise/useOnArrival';

const BURST: Motion = { duration: 700, fromScale: 0, fromDegrees: -60, easing: Easing.bezier(0.33, 1.67, 0.67, 1) };
const STARS = 12;
const STAR_SIZE = 20;

/** They spring out into a ring, `side` across. */
function Stars({ side }: { side: number }): ReactElement {
  const styles = useStyles();
  const { gilt } = useColors();
  const radius = (side - STAR_SIZE) / 2;
  return (
    <Appear testID="finish-stars" motion={BURST} style={styles.ring}>
      {Array.from({ length: STARS }, (_, index) => {
        const angle = (2 * Math.PI * index) / STARS;
        const size = index % 2 ? STAR_SIZE * 0.6 : STAR_SIZE;
        const [left, top] = [Math.sin(angle), Math.cos(angle)].map((unit) => (side - size) / 2 + unit * radius);
        return (
          <Icon key={index} name="star" color={gilt} size={size} placement={{ position: 'absolute', left, top }} />
        );
      })}
    </Appear>
  );
}

interface Props {
  /** The Hebrew in the middle of the seal. */
  emblem: string;
  title: string;
  message: string;
  /** A review that was only a passage has none. */
  score?: Score;
  isCelebrated?: boolean;
}

/** Says how a lesson or a review went. Only a pass gets the gilded seal, its stars and a chime. */
export function FinishCover({ emblem, title, message, score, isCelebrated }: Props): ReactElement {
  const styles = useStyles();
  const { judge, announce } = useFeedback();
  const { contentWidth, height, isSidewaysPhone } = useLayout();
  const tally = score && `${score.right} of ${score.asked} right at the first try`;
  useHushOnLeaving();
  useOnArrival(() => {
    if (isCelebrated) judge(true);
    announce(`${title} ${tally ? `${tally}. ` : ''}${message}`);
  });

  const side = Math.min(220, Math.max(130, height * 0.2));
  const width = contentWidth - 2 * FRAME_INSET - (isSidewaysPhone ? side + SPACE.xl : 0);
  const ink = isCelebrated ? 'onCover' : 'ink';
  return (
    <Frame style={[styles.cover, isCelebrated && styles.celebrated, isSidewaysPhone && styles.sideways]}>
      <View style={[styles.seal, { width: side }, isCelebrated && { height: side }]}>
        {isCelebrated && <Stars side={side} />}
        <HebrewText size={fittedSize(emblem, side * 0.68, side * 0.4)} color={isCelebrated ? 'gilt' : 'accent'}>
          {emblem}
        </HebrewText>
      </View>
      <View style={styles.words}>
        <AppText role="heading" variant="title" color={ink} centered fitWidth={width}>
          {title}
        </AppText>
        {tally && (
          <AppText testID="lesson-score" variant="heading" color={ink} centered fitWidth={width}>
            {tally}
          </AppText>
        )}
        <AppText color={isCelebrated ? 'gilt' : 'fadedInk'} centered fitWidth={width}>
          {message}
        </AppText>
      </View>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { flexGrow: 1, gap: SPACE.s, paddingVertical: SPACE.xl },
  celebrated: { backgroundColor: colors.cover },
  sideways: { flexDirection: 'row', gap: SPACE.xl, paddingVertical: SPACE.m },
  seal: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0 },
  words: { flexShrink: 1, maxWidth: '100%', gap: SPACE.xs },
}));
