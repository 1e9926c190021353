import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useCannotListen } from '../exercise/useCannotListen';
import { Tappable } from './Tappable';

interface Props extends Pick<ViewProps, 'testID' | 'style' | 'children'> {
  clip: string | undefined;
  /** What a screen reader says that it plays. */
  name: string;
  onFailure?: () => void;
}

/** Hebrew that plays when tapped. For a learner who can't listen now, it is no button. */
export function Sounding({ clip, name, onFailure, ...rest }: Props): ReactElement {
  const { speak } = useFeedback();
  if (useCannotListen() || clip === undefined) return <View {...rest} />;
  return <Tappable {...rest} aria-label={`Play ${name}`} onPress={() => speak(clip, { failure: onFailure })} />;
}
