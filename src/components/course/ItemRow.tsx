import type { ReactElement } from 'react';
import type { TappableProps } from '../common/Tappable';
import type { CourseItem } from '../../utils/course/courseItem';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { openItem } from '../navigation/navigation';
import { Row } from '../common/Row';

interface Props extends Partial<Omit<TappableProps, 'children'>> {
  item: CourseItem;
  detail?: string;
}

/** A link to an item's card. */
export function ItemRow({ item, detail, ...rest }: Props): ReactElement {
  return (
    <Row
      title={item.label}
      detail={detail ?? (item.itemType === 'word' ? item.record.transliteration : undefined)}
      leading={<HebrewText size={fittedSize(item.hebrew, 124, 34)}>{item.hebrew}</HebrewText>}
      onPress={() => openItem(item)}
      {...rest}
    />
  );
}
