import type { ReactElement } from 'react';
import type { Utterance } from '../../utils/exercise/exercise';
import { AppText } from '../common/AppText';
import { MaxScaleContext } from '../common/maxScale';
import { Transliteration } from '../course/Transliteration';

interface Props {
  said: Utterance;
  variant: 'reading' | 'body';
  maxScale: number;
}

/** How something is said, with its stress wherever it has one. */
export function SaidReading({ said: { ipa, reading }, variant, maxScale }: Props): ReactElement {
  return (
    <MaxScaleContext value={maxScale}>
      {ipa === undefined ? (
        <AppText variant={variant} color="accent" centered>
          {reading}
        </AppText>
      ) : (
        <Transliteration ipa={ipa} isSmall={variant === 'body'} />
      )}
    </MaxScaleContext>
  );
}
