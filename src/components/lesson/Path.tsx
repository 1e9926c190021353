import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { course } from '../../services/catalogue/course';
import { selectIsFinished, selectNextLesson } from '../../services/store/lessonSelectors';
import type { Lesson } from '../../utils/course/course';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { fittedSize, HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { columnsFor, useLayout } from '../common/useLayout';
import { lessonEmblem, lessonName, lessonNumber } from './lessonName';
import { LessonRow, openLesson } from './LessonRow';
import { PathProgress } from './PathProgress';

function PathCell({ lesson, width, isNext }: { lesson: Lesson; width: number; isNext: boolean }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isFinished = useAppSelector((state) => selectIsFinished(state, lesson));
  const emblem = lessonEmblem(lesson);
  return (
    <Tappable
      testID={`path-${lesson.id}`}
      aria-label={[lessonName(lesson), lesson.title, isFinished && 'finished', isNext && 'next']
        .filter(Boolean)
        .join(', ')}
      onPress={() => openLesson(lesson)}
      style={[styles.cell, isFinished && styles.finished, isNext && styles.next, { width }]}
    >
      <AppText variant="caption" color={isNext ? 'onCover' : 'fadedInk'} style={styles.number}>
        {String(lessonNumber(lesson))}
      </AppText>
      <HebrewText
        size={fittedSize(emblem, width - SPACE.s, Math.min(44, width * 0.36))}
        color={isNext ? 'gilt' : 'ink'}
      >
        {emblem}
      </HebrewText>
      {isFinished && <Icon name="check-circle" color={colors.right} size={16} placement={styles.tick} />}
    </Tappable>
  );
}

/** Every lesson, with the next one on top. None is locked. */
export function Path(): ReactElement {
  const styles = useStyles();
  const layout = useLayout();
  const { width } = columnsFor(layout, layout.isTablet ? 112 : 72);
  const next = useAppSelector(selectNextLesson);
  return (
    <>
      {next && <LessonRow lesson={next} />}
      <PathProgress />
      <View style={styles.path}>
        {course.lessons.map((lesson) => (
          <PathCell key={lesson.id} lesson={lesson} width={width} isNext={lesson === next} />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  path: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  cell: { ...boxStyle(colors), alignItems: 'center', paddingBottom: SPACE.xs },
  finished: { borderColor: colors.right },
  next: { backgroundColor: colors.cover, borderColor: colors.rule },
  number: { alignSelf: 'flex-start', marginLeft: SPACE.xs, marginBottom: -SPACE.s },
  tick: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
}));
