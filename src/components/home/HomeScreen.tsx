import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { selectContinue, selectLessonBelow, selectStoryBelow } from '../../services/store/continueTarget';
import { Heading } from '../common/Heading';
import { Body, Screen } from '../common/Screen';
import { LessonRow } from '../lesson/LessonRow';
import { TextRow } from '../reader/TextRow';
import { ContinueCard } from './ContinueCard';
import { HomeTiles } from './HomeTiles';
import { ReviewRow } from './ReviewRow';

export function HomeScreen(): ReactElement {
  const target = useAppSelector(selectContinue, shallowEqual);
  const next = useAppSelector(selectLessonBelow);
  const story = useAppSelector(selectStoryBelow);
  return (
    <Screen title="Hebrew Reading" isTab>
      <Body style={styles.body}>
        <ContinueCard target={target} />
        {next && <LessonRow lesson={next} />}
        <ReviewRow />
        {story && <TextRow text={story} detail="Read the story" />}
        <Heading>Look up and practice</Heading>
        <HomeTiles />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.s } });
