import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { useNow } from '../../providers/useNow';
import { selectReviewStatus } from '../../services/store/reviewSelectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import Icon from '../common/Icon';
import { Row } from '../common/Row';
import { GETS_EASIER } from '../lesson/finishWords';

const openReview = (): void => router.navigate('/review');

/** Asks for one review a day. After that it says so, and only offers more. */
export function ReviewRow(): ReactElement | null {
  const colors = useColors();
  const now = useNow();
  const status = useAppSelector((state) => selectReviewStatus(state, now));
  const wasHard = useAppSelector((state) => state.practice.wasReviewHard);
  if (status === 'none') return null;
  if (status === 'due')
    return (
      <Row
        testID="review-start"
        title="Review"
        detail="Keep what you have learned"
        leading={<Icon name="history" color={colors.accent} size={36} />}
        onPress={openReview}
      />
    );
  return (
    <View style={styles.done}>
      <View style={styles.words}>
        {!wasHard && <Icon name="check-circle" color={colors.right} />}
        <AppText color="fadedInk" maxScale={2} centered style={styles.text}>
          {wasHard ? `You have reviewed today. ${GETS_EASIER}` : 'Today’s review is done.'}
        </AppText>
      </View>
      {status === 'more' && <Button testID="review-start" kind="plain" label="Review more" onPress={openReview} />}
    </View>
  );
}

const styles = StyleSheet.create({
  done: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', paddingTop: SPACE.s },
  words: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
