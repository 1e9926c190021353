import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../providers/theme';
import { itemsByType } from '../../services/catalogue/catalogue';
import { SECTIONS } from '../../utils/course/sections';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { HebrewText } from '../common/HebrewText';
import { Row } from '../common/Row';
import { Body, Screen } from '../common/Screen';
import { Path } from '../lesson/Path';
import { LearnedProgress } from './LearnedProgress';
import { PracticeLink } from './PracticeLink';

export function LearnScreen(): ReactElement {
  const sections = SECTIONS.map(({ id, itemType, title, summary, emblem }) => (
    <Row
      key={id}
      title={title}
      detail={summary}
      leading={
        <HebrewText size={42} color="accent">
          {emblem}
        </HebrewText>
      }
      onPress={() => router.navigate(`/section/${id}`)}
    >
      <LearnedProgress items={itemsByType[itemType]} />
    </Row>
  ));
  return (
    <Screen title="Learn" isTab>
      <Body style={styles.list}>
        <Path />
        <Heading>Look up and practice</Heading>
        {sections}
        <PracticeLink />
        <Button icon="lightbulb-on-outline" label="Reading rules" onPress={() => router.navigate('/rules')} />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.s } });
