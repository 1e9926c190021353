import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE, TARGET, type ColorName } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { selectIsUnderWay, selectLessonState, type LessonState } from '../../services/store/lessonSelectors';
import type { Lesson } from '../../utils/course/course';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { Button } from '../common/Button';
import { fittedSize, HebrewText } from '../common/HebrewText';
import Icon, { type IconName } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { lessonEmblem, lessonName } from './lessonName';
import { openLesson } from './LessonRow';

const EMBLEM_WIDTH = 60;
const ICON_SIZE = 24;
/** The border, the padding, the emblem, the icon and the gaps between. */
const AROUND_WORDS = 2 + 4 * SPACE.s + EMBLEM_WIDTH + ICON_SIZE;

const STATES: Record<LessonState, { word: string; icon: IconName; color: ColorName }> = {
  new: { word: 'New', icon: 'chevron-right', color: 'rule' },
  begun: { word: 'Begun', icon: 'play', color: 'accent' },
  tried: { word: 'Tried', icon: 'history', color: 'accent' },
  finished: { word: 'Finished', icon: 'check-circle', color: 'right' },
  passedOver: { word: 'Passed over', icon: 'check', color: 'fadedInk' },
};

interface Props {
  lesson: Lesson;
  width: number;
  isNext: boolean;
  onRestart: (lesson: Lesson) => void;
}

/** Opens a lesson at the learner's place in it. One that is half done can also be started afresh. */
export function PathRow({ lesson, width, isNext, onRestart }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const state = useAppSelector((root) => selectLessonState(root, lesson));
  const isUnderWay = useAppSelector((root) => selectIsUnderWay(root, lesson));
  const { word, icon, color } = STATES[state];
  const [name, emblem] = [lessonName(lesson), lessonEmblem(lesson)];
  const standing = state === 'finished' && isUnderWay ? `${word}, begun again` : word;
  const fitWidth = width - AROUND_WORDS - (isUnderWay ? TARGET + SPACE.xs : 0);
  return (
    <View style={[styles.place, { width }]}>
      <Tappable
        testID={`path-${lesson.id}`}
        aria-label={[name, lesson.title, standing.toLowerCase(), ...(isNext ? ['next'] : [])].join(', ')}
        onPress={() => openLesson(lesson)}
        style={[styles.row, isNext && styles.next]}
      >
        <View style={styles.emblem}>
          <HebrewText size={fittedSize(emblem, EMBLEM_WIDTH, 30)} color={isNext ? 'gilt' : 'accent'}>
            {emblem}
          </HebrewText>
        </View>
        <View style={styles.words}>
          <AppText variant="caption" color={isNext ? 'gilt' : 'fadedInk'} fitWidth={fitWidth}>
            {`${name} · ${standing}`}
          </AppText>
          <AppText variant="heading" color={isNext ? 'onCover' : 'ink'} fitWidth={fitWidth}>
            {lesson.title}
          </AppText>
        </View>
        <Icon name={icon} color={colors[isNext ? 'gilt' : color]} size={ICON_SIZE} />
      </Tappable>
      {isUnderWay && (
        <Button
          testID={`restart-${lesson.id}`}
          icon="refresh"
          aria-label={`Start ${name} afresh`}
          onPress={() => onRestart(lesson)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { flexDirection: 'row', gap: SPACE.xs },
  row: { ...boxStyle(colors), flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s, padding: SPACE.s },
  next: { backgroundColor: colors.cover, borderColor: colors.rule },
  emblem: { width: EMBLEM_WIDTH, alignItems: 'center' },
  words: { flex: 1 },
}));
