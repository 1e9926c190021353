import { useState, type ReactElement } from 'react';
import { handwritingFiles } from '../../../assets/handwritingFiles';
import { useColors } from '../../providers/ThemeProvider';
import { useTestID } from '../../providers/upcoming';
import { course } from '../../services/catalogue/course';
import { Image } from '../../services/elements';
import { HEBREW_LINE_HEIGHT, HebrewText } from './HebrewText';

interface Props {
  hebrew: string;
  /** A font size, as for HebrewText. A letter's image is a square as tall as that text's line. */
  size: number;
  /** What a screen reader calls a letter's image. The default names no letter, so that it gives no answer away. */
  label?: string;
  testID?: string;
}

/** A letter or final form as its image, on guide lines. Other text, and an image that fails, is set in the same hand. */
export function Handwriting({ hebrew, size, label = 'A handwritten letter', testID }: Props): ReactElement {
  const colors = useColors();
  const shownID = useTestID(testID);
  const [failedHebrew, setFailedHebrew] = useState<string>();
  const letter = [...course.letters, ...course.finalForms].find(({ glyph }) => glyph === hebrew);
  const file = letter && handwritingFiles[letter.handwrittenAsset];
  if (!file || failedHebrew === hebrew) {
    return (
      <HebrewText testID={testID} cursive size={size}>
        {hebrew}
      </HebrewText>
    );
  }
  return (
    <Image
      testID={shownID}
      aria-label={label}
      source={file()}
      tintColor={colors.ink}
      size={size * HEBREW_LINE_HEIGHT}
      onError={() => setFailedHebrew(hebrew)}
    />
  );
}
