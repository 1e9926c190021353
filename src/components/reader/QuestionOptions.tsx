import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import type { StoryQuestion } from '../../utils/course/course';
import { AppText } from '../common/AppText';
import Icon from '../common/Icon';
import { Picture } from '../common/Picture';
import { Tappable } from '../common/Tappable';
import { longestWordWidth } from '../common/textWidth';
import { useRoom } from '../common/useLayout';
import { useChoiceStyles } from '../exercise/useChoiceStyles';
import { VERDICT_ICONS } from '../exercise/verdict';

const LARGEST_PICTURE = 80;

interface Props {
  question: StoryQuestion;
  chosenIds: string[];
  onChoose: (id: string) => void;
}

/** A story's question is answered by picture. A miss shows no answer, since the story above has it. */
export function QuestionOptions({ question: { options, answerId }, chosenIds, onChoose }: Props): ReactElement {
  const looks = useChoiceStyles();
  const colors = useColors();
  // One row, so that a small phone shows every picture with its question. The names go where they fit.
  const width = Math.floor((useRoom() + SPACE.xs) / options.length) - SPACE.xs;
  const inside = width - SPACE.s;
  const showsNames = options.every(({ meaning }) => longestWordWidth(meaning, 'caption') <= inside);
  return (
    <View style={styles.options}>
      {options.map(({ id, meaning, picture }) => {
        const verdict = chosenIds.includes(id) && (id === answerId ? 'right' : 'wrong');
        return (
          <Tappable
            key={id}
            testID="story-option"
            aria-label={verdict ? `${meaning}, ${verdict} answer` : meaning}
            onPress={() => onChoose(id)}
            style={[looks.choice, styles.option, verdict && looks[verdict], { width }]}
          >
            <Picture name={picture ?? ''} size={Math.min(LARGEST_PICTURE, inside)} />
            {showsNames && (
              <AppText variant="caption" centered fitWidth={inside}>
                {meaning}
              </AppText>
            )}
            {verdict && <Icon name={VERDICT_ICONS[verdict]} color={colors[verdict]} size={22} placement={looks.mark} />}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xs },
  option: { justifyContent: 'flex-start', paddingHorizontal: 0, paddingVertical: SPACE.xs },
});
