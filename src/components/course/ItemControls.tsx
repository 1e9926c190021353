import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { Button } from '../common/Button';
import { Footer } from '../common/Screen';
import { useCurrentItem } from './currentItem';
import { LearnedToggle, StarToggle } from './ItemToggles';

interface Props {
  /** The arrows on either side of the play button. */
  before?: ReactNode;
  after?: ReactNode;
}

function PlayButton(): ReactElement {
  const item = useCurrentItem();
  const { speak } = useFeedback();
  return (
    <Button
      testID="item-play"
      kind="filled"
      icon="volume-high"
      label="Listen"
      style={styles.play}
      onPress={() => speak(item.record.audioAsset)}
    />
  );
}

/** Acts on the current item. */
export function ItemControls({ before, after }: Props): ReactElement {
  return (
    <Footer style={styles.controls}>
      <View style={styles.group}>
        <StarToggle />
        <LearnedToggle />
      </View>
      <View style={styles.group}>
        {before}
        <PlayButton />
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
