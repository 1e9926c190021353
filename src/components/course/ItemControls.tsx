import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { Button } from '../common/Button';
import { Footer } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { useCurrentItem } from './currentItem';
import { LearnedToggle, StarToggle } from './ItemToggles';

/** The controls stay put, so on a phone held sideways large text must not let them cover the item. */
const SIDEWAYS_SCALE = 1.4;

interface Props {
  /** The arrows on either side of the play button. */
  before?: ReactNode;
  after?: ReactNode;
}

function PlayButton({ maxScale }: { maxScale?: number }): ReactElement {
  const item = useCurrentItem();
  const { speak } = useFeedback();
  return (
    <Button
      testID="item-play"
      kind="filled"
      icon="volume-high"
      label="Listen"
      maxScale={maxScale}
      style={styles.play}
      onPress={() => speak(item.record.audioAsset)}
    />
  );
}

/** Acts on the current item. */
export function ItemControls({ before, after }: Props): ReactElement {
  const maxScale = useLayout().isSidewaysPhone ? SIDEWAYS_SCALE : undefined;
  return (
    <Footer style={styles.controls}>
      <View style={styles.group}>
        <StarToggle />
        <LearnedToggle maxScale={maxScale} />
      </View>
      <View style={styles.group}>
        {before}
        <PlayButton maxScale={maxScale} />
        {after}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap' },
  group: { flexDirection: 'row', flexGrow: 1, flexBasis: 260, gap: SPACE.s },
  play: { flex: 1 },
});
