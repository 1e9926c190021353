import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { getItem } from '../../services/catalogue/catalogue';
import { fullForm } from '../../utils/course/courseItem';
import { optionsOf } from '../../utils/exercise/exercise';
import type { QuizQuestion } from '../../utils/quiz/quiz';
import { Button } from '../common/Button';
import { fittedSize } from '../common/HebrewText';
import { PrintOrHand } from '../common/PrintOrHand';
import { Row } from '../common/Row';
import { KINDS } from '../exercise/kinds';
import { optionName } from '../exercise/verdict';

interface Props {
  question: QuizQuestion;
  chosenIds: string[];
  onOpen: () => void;
}

/** A missed question, in the form that it was asked. */
export function MissRow({ question, chosenIds, onOpen }: Props): ReactElement {
  const { speak } = useFeedback();
  const { kind, said, item } = question;
  const { isHeard, isHandwritten } = KINDS[kind];
  const card = getItem(item.itemId);
  const { label } = fullForm(card);
  // In a small pool a vowel can be played in a syllable.
  const vowelSound = `${label}, ${said.reading === card.record.ipa ? 'the sound' : 'as in'}`;
  const sound = item.itemType === 'vowel' ? vowelSound : 'The sound';
  const size = fittedSize(said.hebrew, 124, 34);
  const asked = <PrintOrHand hebrew={said.hebrew} size={size} isHandwritten={isHandwritten} />;
  return (
    <View style={styles.miss}>
      <Row
        testID={`miss-${item.itemId}`}
        leading={asked}
        title={isHeard ? `${sound} “${said.reading}”` : label}
        detail={`You chose ${optionsOf(question, chosenIds).map(optionName).join()}`}
        onPress={onOpen}
        style={styles.row}
      />
      <Button kind="plain" icon="volume-high" aria-label={`Play ${label}`} onPress={() => speak(said.clip)} />
    </View>
  );
}

const styles = StyleSheet.create({ miss: { flexDirection: 'row' }, row: { flex: 1 } });
