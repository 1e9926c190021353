import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { useFontScale } from '../../providers/ThemeProvider';
import { Button } from '../common/Button';
import { MaxScaleContext } from '../common/maxScale';
import type { Guide } from './Guide';
import { useSpread } from './Spread';
import { useGuideState } from './useGuide';

/** They stay put, and must leave the page its room. */
const MAX_SCALE = 1.3;
/** With less room than this, Listen keeps only its icon. */
const BOTH_LABELS_WIDTH = 260;

interface Props {
  guide: Guide;
  onListen: () => void;
  /** Undefined for a text that has no spelling without vowels. */
  isUnpointed?: boolean;
  onUnpointed: (isUnpointed: boolean) => void;
}

export function ReaderControls({ guide, onListen, isUnpointed, onUnpointed }: Props): ReactElement {
  const isListening = useGuideState(guide, (state) => state.isListening);
  const { helpWidth } = useSpread();
  const fontScale = useFontScale();
  const name = isListening ? 'Pause' : 'Listen';
  const isTight = isUnpointed !== undefined && helpWidth < BOTH_LABELS_WIDTH * Math.min(MAX_SCALE, fontScale);
  return (
    <MaxScaleContext value={MAX_SCALE}>
      <View style={styles.controls}>
        <Button
          testID="text-listen"
          kind="filled"
          icon={isListening ? 'pause' : 'volume-high'}
          {...(isTight ? { 'aria-label': name } : { label: name })}
          onPress={() => (isListening ? guide.pause() : onListen())}
          style={styles.control}
        />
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
