import type { ReactElement } from 'react';
import { findCategoryDeck, itemsByType, type Deck } from '../../services/catalogue/catalogue';
import { findSection } from '../../utils/course/sections';
import { openItem } from '../navigation/navigation';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { Screen } from '../common/Screen';
import { CategoriesScreen } from './CategoriesScreen';
import { ItemGrid } from './ItemGrid';
import { PracticeLink } from './PracticeLink';

function DeckScreen({ title, items }: Deck): ReactElement {
  return (
    <Screen title={title}>
      <ItemGrid items={items} onOpen={openItem} footer={items === itemsByType.syllable && <PracticeLink />} />
    </Screen>
  );
}

export function SectionScreen({ sectionId }: { sectionId: string }): ReactElement {
  const section = findSection(sectionId);
  if (!section) return <NotFoundScreen />;
  if (section.itemType === 'word') return <CategoriesScreen />;
  return <DeckScreen title={section.title} items={itemsByType[section.itemType]} />;
}

export function CategoryScreen({ categoryId }: { categoryId: string }): ReactElement {
  const deck = findCategoryDeck(categoryId);
  return deck ? <DeckScreen {...deck} /> : <NotFoundScreen />;
}
