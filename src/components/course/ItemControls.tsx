import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import type { CourseItem } from '../../utils/course/courseItem';
import { Button } from '../common/Button';
import { Footer } from '../common/Screen';
import { LearnedToggle, StarToggle } from './ItemToggles';

interface Props {
  item: CourseItem;
  /** The arrows on either side of the play button. */
  before?: ReactNode;
  after?: ReactNode;
}

export function ItemControls({ item, before, after }: Props): ReactElement {
  const { speak } = useFeedback();
  return (
    <Footer style={styles.controls}>
      <View style={styles.group}>
        <StarToggle item={item} />
        <LearnedToggle item={item} />
      </View>
      <View style={styles.group}>
        {before}
        <Button
          testID="item-play"
          kind="filled"
          icon="volume-high"
          label="Listen"
          style={styles.play}
          onPress={() => speak(item.record.audioAsset)}
        />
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
