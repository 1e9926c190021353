import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { selectIsRead, selectPlace } from '../../services/store/textSelectors';
import type { CourseText } from '../../utils/course/course';
import type { OwnText } from '../../utils/progress/textRecords';
import { titleOf } from '../../utils/reader/title';
import { AppText } from '../common/AppText';
import Icon from '../common/Icon';
import { Picture } from '../common/Picture';
import { Row } from '../common/Row';

const PICTURE_SIZE = 44;

export function openText({ id }: { id: string }): void {
  router.navigate(`/read/${id}`);
}

/** A link to a text, which says whether it has been read. */
export function TextRow({ text, detail }: { text: CourseText | OwnText; detail?: string }): ReactElement {
  const colors = useColors();
  const isRead = useAppSelector((state) => selectIsRead(state, text.id));
  const isBegun = useAppSelector((state) => selectPlace(state, text.id) !== undefined);
  const picture = 'pictures' in text ? text.pictures[0] : undefined;
  const ink = isRead ? 'right' : 'accent';
  return (
    <Row
      testID={`text-${text.id}`}
      title={titleOf(text)}
      detail={detail}
      leading={
        picture ? (
          <Picture name={picture} size={PICTURE_SIZE} />
        ) : (
          <Icon name="text-box-outline" color={colors.rule} size={PICTURE_SIZE} />
        )
      }
      onPress={() => openText(text)}
    >
      {(isRead || isBegun) && (
        <View style={styles.status}>
          <Icon name={isRead ? 'check-circle' : 'book-open-variant'} color={colors[ink]} size={18} />
          <AppText variant="caption" color={ink}>
            {isRead ? 'Read' : 'Begun'}
          </AppText>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs } });
