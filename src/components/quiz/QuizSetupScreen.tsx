import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { startQuiz } from '../../services/store/quizThunks';
import { selectQuizPool } from '../../services/store/selectors';
import { MIN_POOL, QUIZ_LENGTH, QUIZ_TYPES, type QuizScope, type QuizType } from '../../utils/quiz/quiz';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { Button } from '../common/Button';
import { Chips } from '../common/Chips';
import Icon from '../common/Icon';
import { RoomContext } from '../common/maxScale';
import { Body, Footer, Screen } from '../common/Screen';
import { Tappable } from '../common/Tappable';
import { columnsFor, useLayout } from '../common/useLayout';
import { QUIZ_TEXT } from './quizText';

const SCOPES: Record<QuizScope, string> = { all: 'All items', learned: 'Learned only' };

function StartBar({ type, scope }: { type: QuizType; scope: QuizScope }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const best = useAppSelector((state) => state.bestScores[type]?.percent);
  const poolSize = useAppSelector((state) => Math.min(QUIZ_LENGTH, selectQuizPool(state, type, scope).length));
  const lacksFavorites = useAppSelector((state) => selectQuizPool(state, type, 'all').length < MIN_POOL);
  const canStart = poolSize >= MIN_POOL;
  const obstacle = lacksFavorites
    ? `Add at least ${MIN_POOL} favorites first. Tap the star on any letter, syllable or word.`
    : `Learn at least ${MIN_POOL} items first.`;
  return (
    <Footer style={styles.startBar}>
      <View aria-live="polite" collapsable={false} style={styles.status}>
        <AppText variant="heading">{best === undefined ? 'No best score yet' : `Best score: ${best}%`}</AppText>
        <AppText variant="caption" color={canStart ? 'fadedInk' : 'wrong'}>
          {canStart ? `${poolSize} questions` : obstacle}
        </AppText>
        {!canStart && !lacksFavorites && (
          <AppText variant="caption" color="fadedInk">{`Learned ${QUIZ_TEXT[type].pool} so far: ${poolSize}`}</AppText>
        )}
      </View>
      <Button
        testID="quiz-start"
        kind="filled"
        icon="play"
        label="Start"
        disabled={!canStart}
        style={styles.start}
        onPress={() => {
          dispatch(startQuiz(type, scope));
          router.navigate('/quiz/play');
        }}
      />
    </Footer>
  );
}

/** The padding, the radio button and its gap. */
const AROUND_TEXT = 3 * SPACE.m + 24;

interface TypeProps {
  type: QuizType;
  isChosen: boolean;
  width: number;
  onChoose: (type: QuizType) => void;
}

function TypeChoice({ type, isChosen, width, onChoose }: TypeProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      testID={`quiz-type-${type}`}
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(type)}
      style={[styles.type, isChosen && styles.chosen, { width }]}
    >
      <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} color={isChosen ? colors.accent : colors.rule} />
      <View style={styles.typeText}>
        <RoomContext value={width - AROUND_TEXT}>
          <AppText variant="heading">{QUIZ_TEXT[type].title}</AppText>
          <AppText variant="caption" color="fadedInk">
            {QUIZ_TEXT[type].summary}
          </AppText>
        </RoomContext>
      </View>
    </Tappable>
  );
}

export function QuizSetupScreen(): ReactElement {
  const styles = useStyles();
  const { width } = columnsFor(useLayout(), 280);
  const [type, setType] = useState<QuizType>('letters');
  const [scope, setScope] = useState<QuizScope>('all');
  return (
    <Screen title="Quiz" isTab>
      <Body>
        <Chips name="quiz-scope" labels={SCOPES} value={scope} onChange={setScope} />
        <View role="radiogroup" aria-label="Quiz type" style={styles.types}>
          {QUIZ_TYPES.map((choice) => (
            <TypeChoice key={choice} type={choice} isChosen={choice === type} width={width} onChoose={setType} />
          ))}
        </View>
      </Body>
      <StartBar type={type} scope={scope} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  type: { ...boxStyle(colors), flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.m },
  chosen: { borderColor: colors.accent, backgroundColor: colors.selected },
  typeText: { flex: 1 },
  startBar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  status: { flexGrow: 3, flexBasis: 160 },
  start: { flexGrow: 1 },
}));
