import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useColors } from '../../providers/ThemeProvider';
import { LAST_CHECK_LENGTH } from '../../utils/lesson/lastCheck';
import { FRAME_INSET } from '../common/Frame';
import Icon from '../common/Icon';
import { StageFrame, StageView } from '../exercise/StageView';
import { useOnArrival } from '../exercise/useOnArrival';
import { Explanation } from './Explanation';
import { StepFooter, type StepProps } from './StepFooter';

const TEXT = `${LAST_CHECK_LENGTH} made-up words are next. A sign that you miss is asked twice more. To pass, miss no sign twice.`;
const STARS_IN_ROW = 4;

/** Says what the last check takes before it begins: in words, and with a star for each word. */
export function LastCheckStep({ stage, onNext }: StepProps): ReactElement {
  const colors = useColors();
  const { announce } = useFeedback();
  useOnArrival(() => announce(TEXT));
  const size = Math.floor(
    Math.min((stage.frameWidth - 2 * FRAME_INSET) / STARS_IN_ROW, Math.max(32, stage.height / 8)),
  );
  return (
    <>
      <StageView
        stage={stage}
        framed={
          <StageFrame stage={stage}>
            <View style={[styles.stars, { width: (STARS_IN_ROW + 0.1) * size }]}>
              {Array.from({ length: LAST_CHECK_LENGTH }, (_, index) => (
                <Icon key={index} name="star-outline" color={colors.rule} size={size} />
              ))}
            </View>
          </StageFrame>
        }
      >
        <Explanation title="The last check" text={TEXT} />
      </StageView>
      <StepFooter onPress={onNext} />
    </>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row-reverse', flexWrap: 'wrap' } });
