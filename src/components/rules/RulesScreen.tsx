import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../providers/theme';
import { course } from '../../services/catalogue/course';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { List } from '../common/List';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';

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
            onPress={() => router.navigate(`/rule/${id}`)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.s, paddingBottom: SPACE.l } });
