import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Fresh } from '../../providers/TapGuard';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { Footer } from '../common/Screen';
import type { Stage } from '../exercise/useStage';

/** The footer is one row of fixed height, which the stage counts on. */
const MAX_SCALE = 1.5;

export interface StepProps {
  stage: Stage;
  onNext: () => void;
}

interface Props extends PropsWithChildren {
  label?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** The one button that moves a step on, with any helpers beside it. */
export function StepFooter({ label = 'Next', icon = 'arrow-right', children, ...rest }: Props): ReactElement {
  return (
    <Footer style={styles.footer}>
      {children}
      <Fresh key={label}>
        <Button
          {...rest}
          testID="lesson-next"
          kind="filled"
          label={label}
          icon={icon}
          maxScale={MAX_SCALE}
          style={styles.next}
        />
      </Fresh>
    </Footer>
  );
}

interface HelperProps {
  icon: IconName;
  name: string;
  /** Set on one that stays on. */
  isOn?: boolean;
  onPress: () => void;
}

export function StepHelper({ icon, name, isOn, onPress }: HelperProps): ReactElement {
  return (
    <Button
      kind={isOn ? 'done' : 'outlined'}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={name}
      icon={icon}
      onPress={onPress}
      style={styles.helper}
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  next: { flex: 1, minHeight: 56, paddingHorizontal: 0 },
  helper: { width: 56 },
});
