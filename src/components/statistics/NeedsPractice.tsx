import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { describeSkill, type SkillDescription } from '../../services/catalogue/describeSkill';
import { selectWeakSpots } from '../../services/store/reviewSelectors';
import type { Slip } from '../../utils/exercise/exercise';
import { AppText } from '../common/AppText';
import { Handwriting } from '../common/Handwriting';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { Row } from '../common/Row';

function Glyph({ hebrew, isHandwritten }: SkillDescription): ReactElement {
  const size = fittedSize(hebrew, 124, 44);
  return isHandwritten ? <Handwriting hebrew={hebrew} size={size} /> : <HebrewText size={size}>{hebrew}</HebrewText>;
}

function WeakSpot({ skill, takenFor }: Slip): ReactElement | null {
  const weak = describeSkill(skill);
  const rival = takenFor === undefined ? undefined : describeSkill(takenFor);
  if (!weak) return null;
  return (
    <Row
      testID="stat-needs-practice"
      title={weak.name}
      detail={rival && `Mixed up with ${rival.name}`}
      leading={
        <View style={styles.glyphs}>
          <Glyph {...weak} />
          {rival && <Glyph {...rival} />}
        </View>
      }
      onPress={() => router.navigate(weak.href)}
    />
  );
}

export function NeedsPractice({ now }: { now: Date }): ReactElement | null {
  const spots = useAppSelector((state) => selectWeakSpots(state, now));
  if (spots.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="heading" color="accent">
        Needs practice
      </AppText>
      {spots.map(({ skill, takenFor }) => (
        <WeakSpot key={`${skill} ${takenFor}`} skill={skill} takenFor={takenFor} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
  glyphs: { flexDirection: 'row', alignItems: 'center' },
});
