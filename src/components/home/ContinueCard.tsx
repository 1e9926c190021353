import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE, CORNER, TARGET } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { deckOf, getItem } from '../../services/catalogue/catalogue';
import type { ContinueTarget } from '../../services/store/lessonSelectors';
import { AppText } from '../common/AppText';
import { Frame, FRAME_INSET } from '../common/Frame';
import { fittedSize, HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { openItem } from '../navigation/navigation';
import { Tappable } from '../common/Tappable';
import { useLayout } from '../common/useLayout';
import { LearnedProgress } from '../course/LearnedProgress';
import { lessonEmblem, lessonName } from '../lesson/lessonName';
import { openLesson } from '../lesson/LessonRow';
import { PathProgress } from '../lesson/PathProgress';

const LESSON_TITLES = { start: 'Start with Aleph', step: 'Continue', next: 'Continue', again: 'Read it again' };
const MAX_EMBLEM = 170;

interface Face {
  emblem: string;
  title: string;
  detail: string;
  open: () => void;
}

function faceOf(target: ContinueTarget): Face {
  if ('lesson' in target) {
    const { kind, lesson } = target;
    return {
      emblem: kind === 'start' ? getItem('l_aleph').hebrew : lessonEmblem(lesson),
      title: LESSON_TITLES[kind],
      detail: `${lessonName(lesson)} · ${lesson.title}`,
      open: () => openLesson(lesson),
    };
  }
  const { kind, item } = target;
  return {
    emblem: item.hebrew,
    title: 'Continue',
    detail: `${kind === 'wheels' ? 'Syllable practice' : deckOf(item).title} · ${item.label}`,
    open: () => (kind === 'wheels' ? router.navigate(`/practice?itemId=${item.itemId}`) : openItem(item)),
  };
}

/** Today's step: the cover of the book, open at the learner's place. */
export function ContinueCard({ target }: { target: ContinueTarget }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { contentWidth, height, isLandscape } = useLayout();
  const { emblem, title, detail, open } = faceOf(target);
  const inside = contentWidth - 2 * (FRAME_INSET + SPACE.s);
  const [emblemWidth, wordsWidth] = isLandscape ? [inside * 0.35, inside * 0.6] : [inside, inside];
  const limit = Math.min(MAX_EMBLEM, height * (isLandscape ? 0.22 : 0.14));
  return (
    <Tappable testID="continue-card" onPress={open}>
      <Frame style={[styles.card, isLandscape && styles.sideways]}>
        <View style={[styles.emblem, { width: emblemWidth }]}>
          <HebrewText size={fittedSize(emblem, emblemWidth, limit)} color="gilt">
            {emblem}
          </HebrewText>
        </View>
        <View style={[styles.words, { width: wordsWidth }]}>
          <AppText color="gilt" centered fitWidth={wordsWidth}>
            {detail}
          </AppText>
          <View style={styles.action}>
            <AppText variant="title" color="cover" centered maxScale={1.4}>
              {title}
            </AppText>
            <Icon name="arrow-right" color={colors.cover} />
          </View>
          {'lesson' in target ? (
            <PathProgress onCover />
          ) : (
            <LearnedProgress items={deckOf(target.item).items} onCover />
          )}
        </View>
      </Frame>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingBottom: SPACE.xl, backgroundColor: colors.cover },
  sideways: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: SPACE.l },
  emblem: { alignItems: 'center' },
  words: { maxWidth: 440, gap: SPACE.m },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: TARGET + SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: CORNER,
    backgroundColor: colors.gilt,
  },
}));
