import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { selectContinue } from '../../services/store/continueTarget';
import { selectNextLesson } from '../../services/store/lessonSelectors';
import { Heading } from '../common/Heading';
import { Body, Screen } from '../common/Screen';
import { LessonRow } from '../lesson/LessonRow';
import { ContinueCard } from './ContinueCard';
import { HomeTiles } from './HomeTiles';
import { ReviewRow } from './ReviewRow';

export function HomeScreen(): ReactElement {
  const target = useAppSelector(selectContinue, shallowEqual);
  const next = useAppSelector(selectNextLesson);
  const showsNext = next && !('lesson' in target && target.lesson === next);
  return (
    <Screen title="Hebrew Reading" isTab>
      <Body style={styles.body}>
        <ContinueCard target={target} />
        {showsNext && <LessonRow lesson={next} />}
        <ReviewRow />
        <Heading>Look up and practice</Heading>
        <HomeTiles />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.s } });
