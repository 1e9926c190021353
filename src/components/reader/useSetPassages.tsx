import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { respelled } from '../../utils/reader/boxes';
import type { Passage } from '../../utils/reader/passages';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';
import type { SetPassage } from './Page';
import { useTypeset } from './useTypeset';

const PICTURE_SIZE = 72;

interface HeadProps extends Pick<Passage, 'heading' | 'note'> {
  pictures: string[];
}

function Head({ pictures, heading, note }: HeadProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <View style={styles.pictures}>
        {pictures.map((name) => (
          <Picture key={name} name={name} size={PICTURE_SIZE} />
        ))}
      </View>
      {heading !== undefined && (
        <AppText role="heading" variant="heading" color="accent" centered style={styles.heading}>
          {heading}
        </AppText>
      )}
      {note !== undefined && (
        <AppText color="fadedInk" centered>
          {note}
        </AppText>
      )}
    </View>
  );
}

function Translation({ text, isCentered }: { text: string; isCentered: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <AppText testID="text-translation" color="fadedInk" centered={isCentered} style={styles.translation}>
      {text}
    </AppText>
  );
}

interface Look {
  /** In ems. */
  width: number;
  pictures: string[];
  isCentered: boolean;
  showsTranslation: boolean;
  isUnpointed: boolean;
}

/** Sets each passage in lines, with the pictures and the English that go around it. */
export function useSetPassages(passages: Passage[], look: Look): SetPassage[] {
  const typeset = useTypeset();
  const { width, pictures: allPictures, isCentered, showsTranslation, isUnpointed } = look;
  return passages.map(({ paragraphs, heading, note, translation, unpointed }, index) => {
    const pictures = index === 0 ? allPictures : [];
    const hasHead = pictures.length > 0 || heading !== undefined;
    return {
      lines: typeset(isUnpointed && unpointed ? respelled(paragraphs, unpointed) : paragraphs, width),
      gap: index === 0 || !isCentered ? SPACE.m : 0,
      above: hasHead ? <Head pictures={pictures} heading={heading} note={note} /> : undefined,
      below: showsTranslation && translation ? <Translation text={translation} isCentered={isCentered} /> : undefined,
    };
  });
}

const useStyles = themedStyles((colors) => ({
  head: { paddingBottom: SPACE.s },
  pictures: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.m },
  heading: { marginTop: SPACE.l, paddingTop: SPACE.m, borderTopWidth: 1, borderColor: colors.faintRule },
  translation: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
}));
