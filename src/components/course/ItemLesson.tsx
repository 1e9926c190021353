import type { ReactElement } from 'react';
import { View } from 'react-native';
import { itemCard } from '../../services/itemCard';
import { fullForm, type CourseItem } from '../../utils/courseItem';
import { AppText } from '../common/AppText';
import { ItemRow } from './ItemRow';
import { Reading } from './Reading';
import { SoundSamples } from './SoundSamples';
import { useCardLink } from './useCardLink';

export function ItemLesson({ item, width }: { item: CourseItem; width: number }): ReactElement {
  const { subtitle, paragraphs, samples, link } = itemCard(item);
  const follow = useCardLink();
  return (
    <>
      <View>
        {item.itemType === 'word' && <Reading ipa={item.record.ipa} />}
        <AppText role="heading" variant="title" centered fitWidth={width}>
          {fullForm(item).label}
        </AppText>
        {subtitle !== undefined && (
          <AppText color="accent" centered fitWidth={width}>
            {subtitle}
          </AppText>
        )}
      </View>
      {link && <ItemRow testID="item-link" {...link} onPress={() => follow(link.item)} />}
      {samples.length > 0 && <SoundSamples samples={samples} />}
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="lesson" fitWidth={width}>
          {paragraph}
        </AppText>
      ))}
    </>
  );
}
