import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../providers/theme';
import { itemsByType } from '../../services/catalogue/catalogue';
import { SECTIONS } from '../../utils/course/sections';
import { BelowTheFold } from '../common/BelowTheFold';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { HebrewText } from '../common/HebrewText';
import { openScreen } from '../navigation/navigation';
import { Row } from '../common/Row';
import { Body, Screen } from '../common/Screen';
import { Path } from '../lesson/Path';
import { LearnedProgress } from './LearnedProgress';
import { PracticeLink } from './PracticeLink';

/** Below the path, on a tall phone. */
const SECTIONS_IN_VIEW = 2;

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
      onPress={() => openScreen('section/[sectionId]', { sectionId: id })}
    >
      <LearnedProgress items={itemsByType[itemType]} />
    </Row>
  ));
  return (
    <Screen title="Learn" isTab>
      <Body style={styles.list}>
        <Path />
        <Heading>Look up and practice</Heading>
        {sections.slice(0, SECTIONS_IN_VIEW)}
        <BelowTheFold>
          {sections.slice(SECTIONS_IN_VIEW)}
          <PracticeLink />
          <Button icon="lightbulb-on-outline" label="Reading rules" onPress={() => openScreen('rules')} />
        </BelowTheFold>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.s } });
