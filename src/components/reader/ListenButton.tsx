import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { TOGGLE_REPEAT_MS } from '../../utils/TapRegion';
import { Button } from '../common/Button';
import type { Guide } from './Guide';
import { useGuideState } from './useGuide';

interface Props {
  guide: Guide;
  onListen: () => void;
  kind: 'filled' | 'outlined';
  hasLabel?: boolean;
  style?: ViewStyle;
}

/** A screen that locks stops the reading. */
function ScreenKeptOn(): null {
  // A browser that never granted the lock refuses to release it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function ListenButton({ guide, onListen, kind, hasLabel, style }: Props): ReactElement {
  const isListening = useGuideState(guide, (state) => state.isListening);
  const name = isListening ? 'Pause' : 'Listen';
  return (
    <>
      <Button
        testID="text-listen"
        kind={kind}
        icon={isListening ? 'pause' : 'volume-high'}
        {...(hasLabel ? { label: name } : { 'aria-label': name })}
        repeatMs={TOGGLE_REPEAT_MS}
        onPress={() => (isListening ? guide.pause() : onListen())}
        style={style}
      />
      {isListening && <ScreenKeptOn />}
    </>
  );
}
