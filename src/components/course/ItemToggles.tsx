import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { favoriteSet, learnedSet } from '../../services/store/events';
import { selectIsFavorite, selectIsLearned } from '../../services/store/selectors';
import type { CourseItem } from '../../utils/course/courseItem';
import { Button } from '../common/Button';

export function StarToggle({ item }: { item: CourseItem }): ReactElement {
  const dispatch = useAppDispatch();
  const { tap } = useFeedback();
  const starred = useAppSelector((state) => selectIsFavorite(state, item));
  return (
    <Button
      testID="item-star"
      role="checkbox"
      aria-label="Favorite"
      aria-checked={starred}
      icon={starred ? 'star' : 'star-outline'}
      style={styles.star}
      onPress={() => {
        dispatch(favoriteSet(item, !starred));
        tap();
      }}
    />
  );
}

export function LearnedToggle({ item }: { item: CourseItem }): ReactElement {
  const dispatch = useAppDispatch();
  const { tap } = useFeedback();
  const learned = useAppSelector((state) => selectIsLearned(state, item));
  return (
    <Button
      testID="item-learned"
      role="checkbox"
      aria-checked={learned}
      kind={learned ? 'done' : 'outlined'}
      icon={learned ? 'check-circle' : 'check-circle-outline'}
      label={learned ? 'Learned' : 'Mark as learned'}
      style={styles.learned}
      onPress={() => {
        dispatch(learnedSet(item, !learned));
        tap();
      }}
    />
  );
}

const styles = StyleSheet.create({ star: { width: 56 }, learned: { flex: 1 } });
