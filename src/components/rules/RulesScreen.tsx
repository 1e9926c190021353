import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../providers/theme';
import { course } from '../../services/catalogue/course';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { List } from '../common/List';
import { openScreen } from '../navigation/navigation';
import { Row } from '../common/Row';
import { column, Screen } from '../common/Screen';

export function RulesScreen(): ReactElement {
  return (
    <Screen title="Reading rules">
      <List
        data={course.rules}
        contentContainerStyle={styles.list}
        renderItem={({ item: { id, title, emblem } }) => (
          <Row
            title={title}
            leading={<HebrewText size={fittedSize(emblem, 84, 34)}>{emblem}</HebrewText>}
            onPress={() => openScreen('rule/[ruleId]', { ruleId: id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { ...column, gap: SPACE.s, paddingBottom: SPACE.l } });
