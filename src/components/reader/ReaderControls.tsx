import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { Button } from '../common/Button';
import { MaxScaleContext } from '../common/maxScale';
import type { Guide } from './Guide';
import { useGuideState } from './useGuide';

/** They stay put, and must leave the page its room. */
const MAX_SCALE = 1.3;

interface Props {
  guide: Guide;
  onListen: () => void;
  /** Undefined for a text that has no spelling without vowels. */
  isUnpointed?: boolean;
  onUnpointed: (isUnpointed: boolean) => void;
}

export function ReaderControls({ guide, onListen, isUnpointed, onUnpointed }: Props): ReactElement {
  const isListening = useGuideState(guide, (state) => state.isListening);
  return (
    <MaxScaleContext value={MAX_SCALE}>
      <View style={styles.controls}>
        <Button
          testID="text-listen"
          kind="filled"
          icon={isListening ? 'pause' : 'volume-high'}
          label={isListening ? 'Pause' : 'Listen'}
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
