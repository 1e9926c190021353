import type { ReactElement } from 'react';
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
import { clipOf } from '../../utils/voice/clips';
import { ReadingArrow } from './ReadingArrow';

/** Three share a row where their words allow, so that a small screen still shows the explanation. */
const EXAMPLE_WIDTH = { two: 136, three: 88 };

const RIGHT_TO_LEFT = 'r_right_to_left';

interface Props {
  rule: Rule;
  stage: Stage;
  /** The example that is being said. */
  lit?: number;
}

export function RuleCard({ rule, stage, lit }: Props): ReactElement {
  const { emblem, title, explanation, examples } = rule;
  const size = fittedSize(emblem, stage.frameWidth - 2 * FRAME_INSET, stage.height * (stage.isSplit ? 0.4 : 0.16));
  const entries = examples.map(({ hebrew, ipa, meaning, audioAsset }) => ({
    hebrew,
    ipa,
    name: meaning,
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
            <HebrewText testID="rule-emblem" size={size}>
              {emblem}
            </HebrewText>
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
