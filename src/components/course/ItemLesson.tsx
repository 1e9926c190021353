import type { ReactElement } from 'react';
import { View } from 'react-native';
import { itemCard } from '../../services/catalogue/itemCard';
import { fullForm, type CourseItem } from '../../utils/course/courseItem';
import { AppText } from '../common/AppText';
import { RoomContext } from '../common/maxScale';
import { SyllableTiles } from '../common/SyllableTiles';
import { ItemRow } from './ItemRow';
import { SoundSamples } from './SoundSamples';
import { useCardLink } from './useCardLink';
import { WordSummary } from './WordSummary';

export function ItemLesson({ item, width }: { item: CourseItem; width: number }): ReactElement {
  const { subtitle, paragraphs, samples, link } = itemCard(item);
  const follow = useCardLink();
  return (
    <RoomContext value={width}>
      {item.itemType === 'word' ? (
        <>
          <SyllableTiles word={item.record} />
          <WordSummary word={item.record} width={width} />
        </>
      ) : (
        <View>
          <AppText role="heading" variant="title" centered>
            {fullForm(item).label}
          </AppText>
          <AppText color="accent" centered>
            {subtitle}
          </AppText>
        </View>
      )}
      {link && <ItemRow testID="item-link" {...link} onPress={() => follow(link.item)} />}
      {samples.length > 0 && <SoundSamples samples={samples} />}
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="lesson">
          {paragraph}
        </AppText>
      ))}
    </RoomContext>
  );
}
