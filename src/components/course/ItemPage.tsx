import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import type { CourseItem } from '../../utils/course/courseItem';
import { Body, column } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { ItemForms } from './ItemForms';
import { ItemLesson } from './ItemLesson';

/** The header and the controls, with their margins, on a phone held sideways. */
const LANDSCAPE_CHROME = 150;

/** `ending` stays in view below the card, unless the screen is too low for both. */
export function ItemPage({ item, ending }: { item: CourseItem; ending?: ReactNode }): ReactElement {
  const { height, frameWidth, restWidth, isTablet, isSidewaysPhone: isSplit } = useLayout();
  return (
    <>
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
          {isSplit && ending}
        </View>
      </Body>
      {!isSplit && ending && <View style={styles.ending}>{ending}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row', alignItems: 'flex-start' },
  lesson: { gap: SPACE.m, width: '100%', maxWidth: 640, alignSelf: 'center' },
  ending: { ...column, paddingVertical: SPACE.s },
  besideForms: { flex: 1, width: 'auto', alignSelf: 'flex-start' },
});
