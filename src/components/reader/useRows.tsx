import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { respelled } from '../../utils/reader/boxes';
import type { Passage } from '../../utils/reader/passages';
import { GAP } from '../../utils/reader/typeset';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';
import { HEAD_HEIGHT, type Row } from './Page';
import { useTypeset } from './useTypeset';

const PICTURE_SIZE = HEAD_HEIGHT - SPACE.s;

function Head({ pictures = [], heading, note }: Passage): ReactElement {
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
  isCentered: boolean;
  showsTranslation: boolean;
  isUnpointed: boolean;
}

/** Sets each passage in lines, with the pictures and the English that go around it. */
export function useRows(passages: Passage[], { width, isCentered, showsTranslation, isUnpointed }: Look): Row[] {
  const typeset = useTypeset();
  return passages.flatMap((passage, key) => {
    const { paragraphs, pictures, heading, translation, unpointed } = passage;
    const lines = typeset(isUnpointed && unpointed ? respelled(paragraphs, unpointed) : paragraphs, width);
    const above = (pictures ?? heading) ? <Head key={key} {...passage} /> : undefined;
    const below =
      showsTranslation && translation ? (
        <Translation key={key} text={translation} isCentered={isCentered} />
      ) : undefined;
    const gap = key === 0 ? GAP.paragraph : isCentered ? 0 : GAP.blankLine;
    return lines.map((line, index) => ({
      ...line,
      ...(index === 0 && { gap, above }),
      ...(index === lines.length - 1 && { below }),
    }));
  });
}

const useStyles = themedStyles((colors) => ({
  head: { paddingTop: SPACE.s },
  pictures: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.m },
  heading: { marginTop: SPACE.l, paddingTop: SPACE.m, borderTopWidth: 1, borderColor: colors.faintRule },
  translation: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
}));
