import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { describeSkill } from '../../services/catalogue/describeSkill';
import { pairDifference } from '../../services/catalogue/pairDifference';
import type { SkillId } from '../../utils/course/skills';
import { AppText } from '../common/AppText';
import { FRAME_INSET } from '../common/Frame';
import { fittedSize, HEBREW_LINE_HEIGHT } from '../common/HebrewText';
import { PrintOrHand } from '../common/PrintOrHand';
import { Sounding } from '../common/Sounding';
import { StageFrame, StageView } from '../exercise/StageView';
import { Explanation } from './Explanation';
import { StepFooter, StepHelper, type StepProps } from './StepFooter';
import { useIntroduction } from './useIntroduction';

const TITLE = 'Tell them apart';

/** Two signs that the learner keeps taking for each other, side by side. */
export function PairStep({ skills, stage, onNext }: StepProps & { skills: [SkillId, SkillId] }): ReactElement {
  const pair = skills.flatMap((skill) => describeSkill(skill) ?? []);
  const { listen } = useIntroduction(
    TITLE,
    pair.flatMap(({ clip }) => clip ?? []),
  );
  const width = (stage.frameWidth - 2 * FRAME_INSET) / 2;
  const size = Math.min(
    stage.height * 0.3,
    ...pair.map(({ hebrew, isHandwritten }) =>
      isHandwritten ? width / HEBREW_LINE_HEIGHT : fittedSize(hebrew, width, width),
    ),
  );
  return (
    <>
      <StageView
        stage={stage}
        framed={
          <StageFrame stage={stage}>
            <View testID="lesson-pair" style={styles.pair}>
              {pair.map(({ hebrew, name, label, clip, isHandwritten }) => (
                <Sounding key={name} clip={clip} name={name} style={[styles.sign, { width }]}>
                  <PrintOrHand hebrew={hebrew} size={size} isHandwritten={isHandwritten} />
                  <AppText centered fitWidth={width}>
                    {label}
                  </AppText>
                </Sounding>
              ))}
            </View>
          </StageFrame>
        }
      >
        <Explanation title={TITLE} text={pairDifference(skills)} />
      </StageView>
      <StepFooter onPress={onNext}>
        <StepHelper icon="volume-high" name="Listen" onPress={listen} />
      </StepFooter>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row-reverse' },
  sign: { alignItems: 'center', paddingBottom: SPACE.s },
});
