import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { Button } from '../common/Button';
import { FULL_WINDOW_MODAL } from '../common/ConfirmDialog';
import { Screen } from '../common/Screen';
import { useCurrentItem } from './currentItem';
import { ItemGrid } from './ItemGrid';
import { usePaging } from './PagingProvider';

function IndexGrid({ onClose }: { onClose: () => void }): ReactElement {
  const { deck, show } = usePaging();
  return (
    <Modal {...FULL_WINDOW_MODAL} aria-label={`${deck.title} index`} onRequestClose={onClose}>
      <Screen
        title="Jump to"
        leading={<Button kind="plain" icon="close" aria-label="Close the index" onPress={onClose} />}
      >
        <ItemGrid
          items={deck.items}
          current={useCurrentItem()}
          onOpen={(item) => {
            show(item);
            onClose();
          }}
        />
      </Screen>
    </Modal>
  );
}

/** The index button, and the grid that it opens. */
export function ItemIndex(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        testID="item-index"
        kind="plain"
        icon="view-grid-outline"
        aria-label="Index"
        onPress={() => setOpen(true)}
      />
      {isOpen && <IndexGrid onClose={() => setOpen(false)} />}
    </>
  );
}
