import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fresh } from '../../providers/TapGuard';
import { SPACE } from '../../providers/theme';
import { useFontScale } from '../../providers/ThemeProvider';
import { Button } from '../common/Button';
import { MaxScaleContext } from '../common/maxScale';
import type { Guide } from './Guide';
import { ListenButton } from './ListenButton';
import { useSpread } from './Spread';

/** They stay put, and must leave the page its room. */
const MAX_SCALE = 1.3;
/** With less room than this, Listen keeps only its icon. */
const BOTH_LABELS_WIDTH = 260;

interface Props {
  guide: Guide;
  onListen: () => void;
  /** Given once a question has been answered. */
  onNext?: () => void;
  /** Undefined for a text that has no spelling without vowels. */
  isUnpointed?: boolean;
  onUnpointed: (isUnpointed: boolean) => void;
}

export function ReaderControls({ guide, onListen, onNext, isUnpointed, onUnpointed }: Props): ReactElement {
  const { helpWidth } = useSpread();
  const fontScale = useFontScale();
  const isAlone = !onNext && isUnpointed === undefined;
  return (
    <MaxScaleContext value={MAX_SCALE}>
      <View style={styles.controls}>
        <Fresh of={isAlone}>
          <ListenButton
            guide={guide}
            onListen={onListen}
            kind={onNext ? 'outlined' : 'filled'}
            hasLabel={isAlone || helpWidth >= BOTH_LABELS_WIDTH * Math.min(MAX_SCALE, fontScale)}
            style={styles.control}
          />
          {onNext && (
            <Button
              testID="story-next"
              kind="filled"
              icon="arrow-right"
              label="Next"
              onPress={onNext}
              style={styles.control}
            />
          )}
        </Fresh>
        {isUnpointed !== undefined && (
          <Button
            role="switch"
            aria-checked={isUnpointed}
            icon={isUnpointed ? 'checkbox-marked' : 'checkbox-blank-outline'}
            label="No vowels"
            onPress={() => onUnpointed(!isUnpointed)}
            style={styles.control}
          />
        )}
      </View>
    </MaxScaleContext>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, paddingVertical: SPACE.s },
  control: { flexGrow: 1, paddingHorizontal: SPACE.s },
});
