import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Deck } from '../../services/catalogue/catalogue';
import type { CourseItem } from '../../utils/course/courseItem';
import { Button } from '../common/Button';
import { FullWindowModal } from '../common/FullWindowModal';
import { MaxScaleContext } from '../common/maxScale';
import { Screen } from '../common/Screen';
import { ItemGrid } from './ItemGrid';

interface Props extends Deck {
  current: CourseItem;
  onChoose: (item: CourseItem) => void;
}

/** The index button, and the grid that it opens. */
export function ItemIndex({ title, items, current, onChoose }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  // A modal stays in front of whichever screen comes next.
  if (!useIsFocused() && isOpen) setOpen(false);
  const close = (): void => setOpen(false);
  const choose = (item: CourseItem): void => {
    onChoose(item);
    close();
  };
  return (
    <>
      <Button
        testID="item-index"
        kind="plain"
        icon="view-grid-outline"
        aria-label="Index"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FullWindowModal aria-label={`${title} index`} onRequestClose={close}>
          {/* The header's cap on text size ends here. */}
          <MaxScaleContext value={undefined}>
            <Screen
              title="Jump to"
              leading={<Button kind="plain" icon="close" aria-label="Close the index" onPress={close} />}
            >
              <ItemGrid items={items} current={current} onOpen={choose} />
            </Screen>
          </MaxScaleContext>
        </FullWindowModal>
      )}
    </>
  );
}
