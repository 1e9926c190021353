import type { ReactElement } from 'react';
import type { Rule } from '../../utils/course/course';
import { Appear } from '../common/Appear';
import { FRAME_INSET } from '../common/Frame';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { StageFrame, StageView } from '../exercise/StageView';
import type { Stage } from '../exercise/useStage';
import { Explanation } from '../steps/Explanation';
import { WordShelf } from '../common/WordShelf';

const EXAMPLE_WIDTH = 136;

export function RuleCard({ rule, stage }: { rule: Rule; stage: Stage }): ReactElement {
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
          </Appear>
        </StageFrame>
      }
    >
      <Explanation title={title} text={explanation}>
        <WordShelf entries={entries} minWidth={EXAMPLE_WIDTH} />
      </Explanation>
    </StageView>
  );
}
