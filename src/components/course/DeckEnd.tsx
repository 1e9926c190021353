import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { deckOf, itemsByType } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import type { CourseItem } from '../../utils/course/courseItem';
import { SECTIONS } from '../../utils/course/sections';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { goBack, itemHref } from '../navigation/navigation';

/** It stays put between the card and its controls, so large text must leave the card some room. */
const LABEL_SCALE = 1.3;

function Onward(props: { label: string; icon: IconName; onPress: () => void }): ReactElement {
  return <Button {...props} testID="deck-end" maxScale={LABEL_SCALE} />;
}

/** The first card of the section or category that comes after `item`'s. */
function startOfNextDeck(item: CourseItem): CourseItem | undefined {
  const starts = [
    ...SECTIONS.flatMap(({ itemType }) => (itemType === 'word' ? [] : [itemsByType[itemType][0]])),
    ...course.categories.map(({ id }) => itemsByType.word.find(({ record }) => record.categoryId === id)),
  ];
  return starts[starts.findIndex((start) => start === deckOf(item).items[0]) + 1];
}

/** Somewhere to go from the last card of `item`'s deck. */
export function DeckEnd({ item }: { item: CourseItem }): ReactElement {
  const next = startOfNextDeck(item);
  return next ? (
    <Onward label={`On to ${deckOf(next).title}`} icon="arrow-right" onPress={() => router.replace(itemHref(next))} />
  ) : (
    <Onward label="Take a quiz" icon="help-box-outline" onPress={() => router.dismissTo('/quiz')} />
  );
}

export function MissesEnd(): ReactElement {
  return <Onward label="Done" icon="check" onPress={goBack} />;
}
