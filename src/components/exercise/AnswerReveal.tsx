import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TYPE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import type { Utterance } from '../../utils/exercise/exercise';
import { AppText } from '../common/AppText';
import { fittedSize, HEBREW_LINE_HEIGHT } from '../common/HebrewText';
import Icon from '../common/Icon';
import { PrintOrHand } from '../common/PrintOrHand';
import { Sounding } from '../common/Sounding';
import { fitsBox, fittingScale, type Box } from './fitText';
import { SaidReading } from './SaidReading';
import { useCannotListen } from './useCannotListen';
import { VERDICT_ICONS, type Verdict } from './verdict';

const MAX_SIZE = 140;
const ICON_SIZE = 20;

interface Props {
  right: Utterance;
  /** What was chosen in its place. */
  wrong?: Utterance;
  /** Of a word that is shown alone. */
  meaning?: string;
  isHandwritten?: boolean;
  box: Box;
}

/** The right Hebrew, and after a miss the learner's own beside it. Each plays when tapped. */
export function AnswerReveal({ right, wrong, meaning, isHandwritten, box }: Props): ReactElement {
  const colors = useColors();
  const cannotListen = useCannotListen();
  const sides: [Verdict, Utterance][] = wrong
    ? [
        ['right', right],
        ['wrong', wrong],
      ]
    : [['right', right]];
  const width = box.width / sides.length;
  const captions = sides.map(([, { reading }]) => (meaning === undefined ? reading : `${reading} “${meaning}”`));
  const line = { width: width - 2 * (ICON_SIZE + SPACE.xs), height: TYPE.body.lineHeight };
  const isOneLine = captions.every((text) => fitsBox(text, 'body', line, 1));
  const lines = meaning === undefined || isOneLine ? 1 : 2;
  // Beside a long reading it would drop to a line of its own, and lift one word above the other.
  const showsSpeaker = !cannotListen && (isOneLine || !wrong);
  const caption = { ...line, height: Math.max(lines * line.height, box.height / 4) };
  const limit = Math.min(MAX_SIZE, width / HEBREW_LINE_HEIGHT, (box.height - caption.height) / HEBREW_LINE_HEIGHT);
  const size = Math.min(...sides.map(([, { hebrew }]) => fittedSize(hebrew, width, limit)));
  const maxScale = fittingScale(captions, 'body', caption, 2);
  return (
    <View style={[styles.sides, { minHeight: box.height }]}>
      {sides.map(([verdict, said], index) => (
        <Sounding
          key={verdict}
          testID={`lesson-hear-${verdict}`}
          clip={said.clip}
          name={`${verdict === 'right' ? 'the answer' : 'what you chose'}, ${captions[index]}`}
          style={[styles.side, { width }]}
        >
          <PrintOrHand hebrew={said.hebrew} size={size} isHandwritten={isHandwritten} />
          <View style={styles.caption}>
            {wrong && <Icon name={VERDICT_ICONS[verdict]} color={colors[verdict]} size={ICON_SIZE} />}
            <SaidReading said={said} variant="body" maxScale={maxScale} />
            {showsSpeaker && <Icon name="volume-high" color={colors.accent} size={ICON_SIZE} />}
            {meaning !== undefined && <AppText centered maxScale={maxScale}>{`“${meaning}”`}</AppText>}
          </View>
        </Sounding>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row-reverse' },
  side: { alignItems: 'center', justifyContent: 'center' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
    maxWidth: '100%',
  },
});
