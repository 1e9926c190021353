import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { useAppStore } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { findItem, getItem, itemsByType } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import type { Syllable } from '../../utils/course/course';
import { nearestSyllable } from '../../utils/course/wheels';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { column, Screen } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { CannotListenSwitch } from '../exercise/CannotListenSwitch';
import { useCannotListen } from '../exercise/useCannotListen';
import { ItemControls } from './ItemControls';
import { SyllableFrame } from './SyllableFrame';
import { useViewedItem } from './useViewedItem';
import { Wheel, type WheelEntry, type WheelProps } from './Wheel';

const FIRST_SYLLABLE = 's_bet_kamatz';

const CONSONANTS: WheelEntry[] = course.letters.flatMap(({ sounds }) =>
  sounds.map(({ id, glyph, name }) => ({ id, hebrew: glyph, label: name, family: sounds.map((sound) => sound.name) })),
);

const syllablesOf = (consonantId: string): Syllable[] =>
  course.syllables.filter((syllable) => syllable.consonantId === consonantId);

function vowelsOf(consonantId: string): WheelEntry[] {
  const syllables = syllablesOf(consonantId);
  return itemsByType.vowel
    .filter(({ itemId }) => syllables.some(({ vowelId }) => vowelId === itemId))
    .map(({ itemId, hebrew, label }) => ({ id: itemId, hebrew, label }));
}

/** Holds only the vowels that the consonant takes, so that it has no gap to land on. */
function VowelWheel({
  consonantId,
  ...rest
}: Omit<WheelProps, 'title' | 'entries'> & { consonantId: string }): ReactElement {
  const key = vowelsOf(consonantId)
    .map(({ id }) => id)
    .join();
  // Other rows make another wheel: the old one's offset would be taken for a turn.
  return <Wheel {...rest} key={key} title="Vowel" entries={vowelsOf(consonantId)} />;
}

interface WheelPosition {
  consonantId: string;
  /** The vowel last chosen. It comes back after a consonant that can't take it. */
  vowelId: string;
  /** A wheel has just come to rest here. */
  hasLanded: boolean;
}

function Practice({ first }: { first: Syllable }): ReactElement {
  const [choice, setChoice] = useState<WheelPosition>({
    consonantId: first.consonantId,
    vowelId: first.vowelId,
    hasLanded: false,
  });
  const { speakUnasked } = useFeedback();
  const cannotListen = useCannotListen();
  const { height, fontScale, isLandscape } = useLayout();
  const syllable = nearestSyllable(syllablesOf(choice.consonantId), getItem(choice.vowelId).record) ?? first;
  const { audioAsset } = syllable;
  const item = getItem(syllable.id);
  useViewedItem(item, 'wheels');
  useClipsOnShow([audioAsset]);
  useEffect(() => {
    if (choice.hasLanded) speakUnasked(audioAsset);
  }, [choice, audioAsset, speakUnasked]);

  const reach = height / fontScale > (isLandscape ? 480 : 760) ? 2 : 1;
  return (
    <Screen title="Syllable practice" trailing={cannotListen && <CannotListenSwitch />}>
      <View style={[styles.body, isLandscape && styles.sideways]}>
        <SyllableFrame syllable={syllable} />
        <View style={[styles.wheels, isLandscape && styles.wheelsBeside]}>
          <Wheel
            title="Letter"
            entries={CONSONANTS}
            selectedId={choice.consonantId}
            reach={reach}
            onTurn={(consonantId, hasLanded) => setChoice((last) => ({ ...last, consonantId, hasLanded }))}
          />
          <VowelWheel
            consonantId={choice.consonantId}
            selectedId={syllable.vowelId}
            reach={reach}
            onTurn={(vowelId, hasLanded) => setChoice((last) => ({ ...last, vowelId, hasLanded }))}
          />
        </View>
      </View>
      <ItemControls item={item} />
    </Screen>
  );
}

/** With no `itemId`, it opens on the syllable where the learner stopped, if they stopped at one. */
export function PracticeScreen({ itemId }: { itemId?: string }): ReactElement {
  const store = useAppStore();
  // From here on the address follows the wheels, not the other way round.
  const [item] = useState(() => {
    if (itemId !== undefined) return findItem(itemId);
    const saved = findItem(store.getState().continue?.itemId ?? FIRST_SYLLABLE);
    return saved?.itemType === 'syllable' ? saved : getItem(FIRST_SYLLABLE);
  });
  return item?.itemType === 'syllable' ? <Practice first={item.record} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  body: { ...column, flex: 1, gap: SPACE.m, paddingBottom: SPACE.m },
  sideways: { flexDirection: 'row' },
  wheels: { flexDirection: 'row', gap: SPACE.s },
  wheelsBeside: { flex: 1.2, alignItems: 'center' },
});
