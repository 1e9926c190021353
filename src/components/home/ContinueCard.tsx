import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE, CORNER, TARGET } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { deckOf, getItem } from '../../services/catalogue/catalogue';
import type { ContinueTarget } from '../../services/store/continueTarget';
import { titleOf } from '../../utils/reader/title';
import { AppText } from '../common/AppText';
import { Frame, FRAME_INSET } from '../common/Frame';
import { fittedSize, HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { Picture } from '../common/Picture';
import { openText } from '../reader/TextRow';
import { openItem } from '../navigation/navigation';
import { Tappable } from '../common/Tappable';
import { useLayout } from '../common/useLayout';
import { LearnedProgress } from '../course/LearnedProgress';
import { lessonEmblem, lessonName } from '../lesson/lessonName';
import { openLesson } from '../lesson/LessonRow';
import { PathProgress } from '../lesson/PathProgress';

const TITLES: Partial<Record<ContinueTarget['kind'], string>> = {
  start: 'Start with Aleph',
  retry: 'Practice again',
  story: 'Read a story',
  again: 'Read it again',
};
const MAX_EMBLEM = 170;

interface Face {
  /** Hebrew or a picture. A learner's own text has neither. */
  emblem?: string;
  picture?: string;
  detail: string;
  open: () => void;
}

function faceOf(target: ContinueTarget): Face {
  if ('lesson' in target) {
    const { kind, lesson } = target;
    return {
      emblem: kind === 'start' ? getItem('l_aleph').hebrew : lessonEmblem(lesson),
      detail: `${lessonName(lesson)} · ${lesson.title}`,
      open: () => openLesson(lesson),
    };
  }
  if ('text' in target) {
    const { text } = target;
    return {
      picture: 'pictures' in text ? text.pictures[0] : undefined,
      detail: titleOf(text),
      open: () => openText(text),
    };
  }
  const { kind, item } = target;
  return {
    emblem: item.hebrew,
    detail: `${kind === 'wheels' ? 'Syllable practice' : deckOf(item).title} · ${item.label}`,
    open: () => (kind === 'wheels' ? router.navigate(`/practice?itemId=${item.itemId}`) : openItem(item)),
  };
}

/** Today's step: the cover of the book, open at the learner's place. */
export function ContinueCard({ target }: { target: ContinueTarget }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { contentWidth, height, isLandscape } = useLayout();
  const { emblem, picture, detail, open } = faceOf(target);
  const inside = contentWidth - 2 * (FRAME_INSET + SPACE.s);
  const [emblemWidth, wordsWidth] = isLandscape ? [inside * 0.35, inside * 0.6] : [inside, inside];
  const limit = Math.min(MAX_EMBLEM, height * (isLandscape ? 0.22 : 0.14));
  return (
    <Tappable testID="continue-card" onPress={open}>
      <Frame style={[styles.card, isLandscape && styles.sideways]}>
        <View style={[styles.emblem, { width: emblemWidth }]}>
          {emblem === undefined ? (
            <View style={[styles.picture, { height: limit * HEBREW_LINE_HEIGHT }]}>
              {picture ? (
                <Picture name={picture} size={limit} />
              ) : (
                <Icon name="text-box-outline" color={colors.gilt} size={limit} />
              )}
            </View>
          ) : (
            <HebrewText size={fittedSize(emblem, emblemWidth, limit)} color="gilt">
              {emblem}
            </HebrewText>
          )}
        </View>
        <View style={[styles.words, { width: wordsWidth }]}>
          <AppText color="gilt" centered fitWidth={wordsWidth}>
            {detail}
          </AppText>
          <View style={styles.action}>
            <AppText variant="title" color="cover" centered maxScale={1.4}>
              {TITLES[target.kind] ?? 'Continue'}
            </AppText>
            <Icon name="arrow-right" color={colors.cover} />
          </View>
          {'lesson' in target && <PathProgress onCover />}
          {'item' in target && <LearnedProgress items={deckOf(target.item).items} onCover />}
        </View>
      </Frame>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingBottom: SPACE.xl, backgroundColor: colors.cover },
  sideways: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: SPACE.l },
  emblem: { alignItems: 'center' },
  picture: { justifyContent: 'center' },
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
