import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { Fresh } from '../../providers/TapGuard';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import type { StoryQuestion, Word } from '../../utils/course/course';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { Button } from '../common/Button';
import Icon from '../common/Icon';
import { Picture } from '../common/Picture';
import { Tappable } from '../common/Tappable';
import { longestWordWidth } from '../common/textWidth';
import { useRoom } from '../common/useLayout';
import { VERDICT_ICONS } from '../exercise/verdict';

const LARGEST_PICTURE = 80;
const SAYS = { right: 'Right!', wrong: 'Not that one. Look in the story, and try again.' };

interface Props extends PropsWithChildren {
  question: StoryQuestion;
  onNext: (wasRightAtOnce: boolean) => void;
}

/** Asked by its children, and answered by picture. A miss shows no answer, since the story above has it. */
export function Question({ question: { options, answerId }, onNext, children }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { judge, announce } = useFeedback();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const isSolved = chosenIds.includes(answerId);
  const verdictOn = (id: string): 'right' | 'wrong' => (id === answerId ? 'right' : 'wrong');
  const choose = ({ id }: Word): void => {
    if (isSolved) return;
    setChosenIds([...chosenIds, id]);
    judge(id === answerId);
    announce(SAYS[verdictOn(id)]);
  };

  // One row, so that a small phone shows every picture with its question. The names go where they fit.
  const width = Math.floor((useRoom() + SPACE.xs) / options.length) - SPACE.xs;
  const inside = width - SPACE.s;
  const showsNames = options.every(({ meaning }) => longestWordWidth(meaning, 'caption') <= inside);
  return (
    <>
      {children}
      <View style={styles.options}>
        {options.map((option) => {
          const verdict = chosenIds.includes(option.id) ? verdictOn(option.id) : undefined;
          return (
            <Tappable
              key={option.id}
              testID="story-option"
              aria-label={verdict ? `${option.meaning}, ${verdict} answer` : option.meaning}
              onPress={() => choose(option)}
              style={[styles.option, verdict && styles[verdict], { width }]}
            >
              <Picture name={option.picture ?? ''} size={Math.min(LARGEST_PICTURE, inside)} />
              {showsNames && (
                <AppText variant="caption" centered fitWidth={inside}>
                  {option.meaning}
                </AppText>
              )}
              {verdict && (
                <Icon name={VERDICT_ICONS[verdict]} color={colors[verdict]} size={22} placement={styles.mark} />
              )}
            </Tappable>
          );
        })}
      </View>
      {isSolved ? (
        <Fresh>
          <Button
            testID="story-next"
            kind="filled"
            icon="arrow-right"
            label="Next"
            onPress={() => onNext(chosenIds.length === 1)}
          />
        </Fresh>
      ) : (
        chosenIds.length > 0 && <AppText centered>{SAYS.wrong}</AppText>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  options: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xs },
  option: { ...boxStyle(colors), alignItems: 'center', paddingVertical: SPACE.xs, borderWidth: 2 },
  right: { borderColor: colors.right, backgroundColor: colors.rightGround },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongGround },
  mark: { position: 'absolute', top: 0, right: 0 },
}));
