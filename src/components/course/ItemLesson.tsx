import type { ReactElement } from 'react';
import { View } from 'react-native';
import { itemCard } from '../../services/itemCard';
import type { CourseItem } from '../../utils/courseItem';
import { AppText } from '../common/AppText';
import { ItemRow } from './ItemRow';
import { Reading } from './Reading';
import { SoundSamples } from './SoundSamples';

export function ItemLesson({ item, width }: { item: CourseItem; width: number }): ReactElement {
  const { subtitle, paragraphs, samples, link } = itemCard(item);
  return (
    <>
      <View>
        {item.itemType === 'word' && <Reading ipa={item.record.ipa} />}
        <AppText role="heading" variant="title" centered fitWidth={width}>
          {item.label}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="lesson" color="accent" centered>
            {subtitle}
          </AppText>
        )}
      </View>
      {samples.length > 0 && <SoundSamples samples={samples} />}
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="lesson">
          {paragraph}
        </AppText>
      ))}
      {link && <ItemRow testID="item-link" {...link} />}
    </>
  );
}
