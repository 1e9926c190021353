import type { ComponentType } from 'react';
import { withTileMoved, type Exercise } from '../../utils/exercise/exercise';
import type { IconName } from '../common/Icon';
import { BuildView } from './BuildView';
import type { AnswerViewProps, PromptProps } from './ExerciseStage';
import { OptionsView } from './OptionsView';
import { HandwrittenPrompt, ReadPrompt, SayPrompt } from './PrintPrompts';
import { SayView } from './SayView';
import { SoundPrompt } from './SoundPrompt';

interface Kind {
  instruction: string;
  /** In its place, for a learner who can't listen now. */
  silentInstruction?: string;
  /** What a child who reads no English goes by. */
  icon: IconName;
  Prompt: ComponentType<PromptProps>;
  View: ComponentType<AnswerViewProps>;
  /** The prompt is a sound, and shows no Hebrew. */
  isHeard?: boolean;
  isHandwritten?: boolean;
  /** Its options are sounds, which must be ready to play. */
  playsOptions?: boolean;
  /** Where an answer waits for Check: what a tap makes of it. Elsewhere the first tap answers. */
  withTap?: (exercise: Exercise, chosenIds: string[], id: string) => string[];
  /** The wrong option's Hebrew is shown beside the right one. Say's may be spelt like the prompt. */
  showsWrongHebrew?: boolean;
  /** A word's meaning follows the answer, since nothing in the question gave it. */
  showsMeaning?: boolean;
  /** What to do after a miss. Without it, the right option is named. */
  afterMiss?: string;
}

const COMPARE = 'Not quite. Tap each to hear it.';

export const KINDS: Record<Exercise['kind'], Kind> = {
  say: {
    instruction: 'Say it aloud. Then find its sound.',
    silentInstruction: 'Read it. Then find its sound.',
    icon: 'account-voice',
    Prompt: SayPrompt,
    View: SayView,
    playsOptions: true,
    withTap: (_exercise, _chosenIds, id) => [id],
    showsMeaning: true,
    afterMiss: COMPARE,
  },
  hear: {
    instruction: 'Tap what you hear.',
    silentInstruction: 'Find it in Hebrew.',
    icon: 'ear-hearing',
    Prompt: SoundPrompt,
    View: OptionsView,
    isHeard: true,
    showsWrongHebrew: true,
    afterMiss: COMPARE,
  },
  read: {
    instruction: 'Read it. What does it mean?',
    icon: 'eye-outline',
    Prompt: ReadPrompt,
    View: OptionsView,
    showsWrongHebrew: true,
  },
  match: {
    instruction: 'Find this letter in print.',
    icon: 'draw',
    Prompt: HandwrittenPrompt,
    View: OptionsView,
    isHandwritten: true,
    showsWrongHebrew: true,
    afterMiss: COMPARE,
  },
  build: {
    instruction: 'Build what you hear.',
    silentInstruction: 'Build it in Hebrew.',
    icon: 'puzzle-outline',
    Prompt: SoundPrompt,
    View: BuildView,
    isHeard: true,
    withTap: withTileMoved,
    afterMiss: 'Not quite. It goes like this.',
  },
};
