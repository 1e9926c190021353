import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { findCategoryDeck, itemsByType } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import { SECTION_OF } from '../../utils/course/sections';
import Icon from '../common/Icon';
import { Row } from '../common/Row';
import { Body, Screen } from '../common/Screen';
import { columnsFor, useLayout } from '../common/useLayout';
import { LearnedProgress } from './LearnedProgress';

export function CategoriesScreen(): ReactElement {
  const colors = useColors();
  const { width } = columnsFor(useLayout(), 300);
  const rows = course.categories.map(({ id, title, icon }) => (
    <Row
      key={id}
      title={title}
      leading={<Icon name={icon} color={colors.accent} size={32} />}
      onPress={() => router.navigate(`/category/${id}`)}
      style={{ width }}
    >
      <LearnedProgress items={findCategoryDeck(id)?.items ?? []} />
    </Row>
  ));
  return (
    <Screen title={SECTION_OF.word.title}>
      <Body>
        <LearnedProgress items={itemsByType.word} />
        <View style={styles.list}>{rows}</View>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s } });
