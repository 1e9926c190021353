import type { ReactElement } from 'react';
import type { Rule } from '../../utils/course/course';
import { Appear } from '../common/Appear';
import { FRAME_INSET } from '../common/Frame';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { StageFrame, StageView } from '../exercise/StageView';
import type { Stage } from '../exercise/useStage';
import { Explanation } from '../steps/Explanation';
import { WordShelf } from '../common/WordShelf';
import { ReadingArrow } from './ReadingArrow';

const EXAMPLE_WIDTH = 136;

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
    clip: audioAsset,
  }));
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
        lead={<WordShelf entries={entries} minWidth={EXAMPLE_WIDTH} lit={lit} />}
      />
    </StageView>
  );
}
