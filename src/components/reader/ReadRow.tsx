import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import { useColors } from '../../providers/ThemeProvider';
import { selectReadStories, STORIES } from '../../services/store/textSelectors';
import Icon from '../common/Icon';
import { Row } from '../common/Row';

/** The way from Learn to the stories and the learner's own texts. */
export function ReadRow(): ReactElement {
  const colors = useColors();
  const readCount = useAppSelector((state) => selectReadStories(state).length);
  const stories = readCount > 0 ? `${readCount} of ${STORIES.length} stories read` : `${STORIES.length} stories`;
  return (
    <Row
      testID="read-row"
      title="Read"
      detail={`${stories}, and texts of your own`}
      leading={<Icon name="book-open-page-variant" color={colors.accent} size={40} />}
      onPress={() => router.navigate('/read')}
    />
  );
}
