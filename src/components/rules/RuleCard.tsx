import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import type { Rule } from '../../utils/course/course';
import { Appear } from '../common/Appear';
import { FRAME_INSET } from '../common/Frame';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { longestWordWidth } from '../common/textWidth';
import { StageFrame, StageView } from '../exercise/StageView';
import type { Stage } from '../exercise/useStage';
import { Explanation } from '../steps/Explanation';
import { WordShelf } from '../common/WordShelf';
import { onDottedCircle } from '../../utils/hebrew/hebrewText';
import { clipOf } from '../../utils/voice/clips';
import { ReadingArrow } from './ReadingArrow';

/** Three share a row where their words allow, so that a small screen still shows the explanation. */
const EXAMPLE_WIDTH = { two: 136, three: 88 };

const RIGHT_TO_LEFT = 'r_right_to_left';

/** A chanting mark or a meteg, by itself. In its word a learner could not tell it from the vowels. */
function markToReadPast(hebrew: string): string | undefined {
  const [mark] = hebrew.match(/[\u0591-\u05AF\u05BD]/) ?? [];
  return mark && onDottedCircle(mark);
}

interface Props {
  rule: Rule;
  stage: Stage;
  /** The example that is being said. */
  lit?: number;
}

export function RuleCard({ rule, stage, lit }: Props): ReactElement {
  const { emblem, title, explanation, examples } = rule;
  const mark = markToReadPast(emblem);
  const limit = stage.height * (stage.isSplit ? 0.4 : 0.16);
  const size = fittedSize(mark ? `${emblem}   ${mark}` : emblem, stage.frameWidth - 2 * FRAME_INSET, limit);
  const entries = examples.map(({ hebrew, ipa, meaning, audioAsset }) => ({
    hebrew,
    ipa,
    name: meaning,
    mark: mark && markToReadPast(hebrew),
    clip: clipOf({ ipa, audioAsset }),
  }));
  const minWidth = Math.max(
    examples.length % 3 === 0 ? EXAMPLE_WIDTH.three : EXAMPLE_WIDTH.two,
    ...examples.map(
      ({ transliteration, meaning }) => longestWordWidth(`${transliteration} ${meaning}`, 'body') + SPACE.l,
    ),
  );
  return (
    <StageView
      stage={stage}
      framed={
        <StageFrame stage={stage}>
          <Appear>
            <View style={styles.emblem}>
              <HebrewText testID="rule-emblem" size={size}>
                {emblem}
              </HebrewText>
              {mark !== undefined && (
                <HebrewText testID="rule-mark" size={size} color="accent">
                  {mark}
                </HebrewText>
              )}
            </View>
            {rule.id === RIGHT_TO_LEFT && <ReadingArrow />}
          </Appear>
        </StageFrame>
      }
    >
      <Explanation
        title={title}
        text={explanation}
        lead={<WordShelf entries={entries} minWidth={minWidth} lit={lit} />}
      />
    </StageView>
  );
}

const styles = StyleSheet.create({ emblem: { flexDirection: 'row-reverse' } });
