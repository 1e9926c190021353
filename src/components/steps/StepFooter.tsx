import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Fresh } from '../../providers/TapGuard';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { FRESH_MS, REVEAL_REPEAT_MS, SHOWN_STEP_MS } from '../../utils/TapRegion';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { column } from '../common/Screen';
import type { Stage } from '../exercise/useStage';

/** The footer is one row of fixed height, which the stage counts on. */
const MAX_SCALE = 1.5;

/** Goes to the step before, where there is one. */
export const BackContext = createContext<(() => void) | undefined>(undefined);

export interface StepProps {
  stage: Stage;
  onNext: () => void;
}

interface Props extends PropsWithChildren {
  label?: string;
  icon?: IconName;
  disabled?: boolean;
  /** The step asks something of the learner, so a stray tap can't skip it. Any other holds its button for longer. */
  isAsking?: boolean;
  onPress: () => void;
}

/** The one button that moves a step on, with the way back and any helpers beside it. */
export function StepFooter({ label = 'Next', icon = 'arrow-right', isAsking, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const back = use(BackContext);
  return (
    <View testID="footer" style={styles.footer}>
      <View style={styles.controls}>
        {back && <Button testID="lesson-back" icon="arrow-left" aria-label="Previous step" onPress={back} />}
        {children}
        <Fresh of={label} ms={isAsking ? FRESH_MS : SHOWN_STEP_MS}>
          <Button
            {...rest}
            testID="lesson-next"
            kind="filled"
            label={label}
            icon={icon}
            maxScale={MAX_SCALE}
            repeatMs={REVEAL_REPEAT_MS}
            style={styles.next}
          />
        </Fresh>
      </View>
    </View>
  );
}

interface HelperProps {
  icon: IconName;
  name: string;
  onPress: () => void;
}

export function StepHelper({ name, ...rest }: HelperProps): ReactElement {
  return <Button {...rest} aria-label={name} />;
}

const useStyles = themedStyles((colors) => ({
  footer: { borderTopWidth: 1, borderColor: colors.faintRule },
  controls: { ...column, flexDirection: 'row', paddingVertical: SPACE.s, gap: SPACE.s },
  next: { flex: 1, minHeight: 56, paddingHorizontal: 0 },
}));
