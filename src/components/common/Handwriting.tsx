import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { handwritingFiles } from '../../../assets/handwritingFiles';
import { useColors } from '../../providers/ThemeProvider';
import { course } from '../../services/catalogue/course';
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
  const side = size * HEBREW_LINE_HEIGHT;
  return (
    <Image
      testID={testID}
      accessible
      aria-label={label}
      source={file()}
      tintColor={colors.ink}
      fadeDuration={0}
      style={{ width: side, height: side }}
      onError={() => setFailedHebrew(hebrew)}
    />
  );
}
