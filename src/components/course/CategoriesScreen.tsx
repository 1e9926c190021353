import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { findCategoryDeck, itemsByType } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import { View } from '../../services/elements';
import { SECTION_OF } from '../../utils/course/sections';
import { BelowTheFold } from '../common/BelowTheFold';
import Icon from '../common/Icon';
import { openScreen } from '../navigation/navigation';
import { Row } from '../common/Row';
import { Body, HEADER_HEIGHT, Screen } from '../common/Screen';
import { columnsFor, useLayout } from '../common/useLayout';
import { LearnedProgress, PROGRESS_HEIGHT } from './LearnedProgress';

/** The least that a row and the gap below it take. */
const ROW_HEIGHT = 88;

export function CategoriesScreen(): ReactElement {
  const colors = useColors();
  const layout = useLayout();
  const { count, width } = columnsFor(layout, 300);
  const inView = count * Math.ceil((layout.height - HEADER_HEIGHT - PROGRESS_HEIGHT) / ROW_HEIGHT);
  const rows = course.categories.map(({ id, title, icon }) => (
    <Row
      key={id}
      title={title}
      leading={<Icon name={icon} color={colors.accent} size={32} />}
      onPress={() => openScreen('category/[categoryId]', { categoryId: id })}
      style={{ width }}
    >
      <LearnedProgress items={findCategoryDeck(id)?.items ?? []} />
    </Row>
  ));
  return (
    <Screen title={SECTION_OF.word.title}>
      <Body>
        <LearnedProgress items={itemsByType.word} />
        <View style={styles.list}>
          {rows.slice(0, inView)}
          <BelowTheFold>{rows.slice(inView)}</BelowTheFold>
        </View>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s } });
