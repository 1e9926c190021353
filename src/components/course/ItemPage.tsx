import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import type { CourseItem } from '../../utils/courseItem';
import { Body } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { ItemForms } from './ItemForms';
import { ItemLesson } from './ItemLesson';

/** The header and the controls, with their margins, on a phone held sideways. */
const LANDSCAPE_CHROME = 150;

export function ItemPage({ item }: { item: CourseItem }): ReactElement {
  const { height, frameWidth, restWidth, isTablet, isSidewaysPhone: isSplit } = useLayout();
  return (
    <Body style={isSplit ? styles.split : undefined}>
      <ItemForms
        item={item}
        width={frameWidth}
        height={
          isSplit
            ? height - LANDSCAPE_CHROME
            : Math.max(item.itemType === 'word' ? 190 : 160, height * (isTablet ? 0.38 : 0.3))
        }
        arrangement={isTablet ? 'equal' : item.itemType === 'word' ? 'stacked' : 'beside'}
      />
      <View style={[styles.lesson, isSplit && styles.besideForms]}>
        <ItemLesson item={item} width={restWidth} />
      </View>
    </Body>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row', alignItems: 'flex-start' },
  lesson: { gap: SPACE.m, width: '100%', maxWidth: 640, alignSelf: 'center' },
  besideForms: { flex: 1, width: 'auto', alignSelf: 'flex-start' },
});
