import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { themedStyles } from '../../providers/ThemeProvider';
import { fullForm, type CourseItem } from '../../utils/course/courseItem';
import { AppText } from '../common/AppText';
import { Frame, FRAME_INSET } from '../common/Frame';
import { Handwriting } from '../common/Handwriting';
import { fittedSize, HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import { IsAsideContext } from './asideContext';

const CAPTION_HEIGHT = 20;
const CAPTION_WIDTH = 102;

/** How much of the frame the first form takes. A phone has no width for a word twice, so it stacks them. */
const FIRST_SHARE = { equal: 0.5, beside: 0.55, stacked: 0.68 };

interface FormProps {
  item: CourseItem;
  width: number;
  height: number;
}

const sizeFor = ({ item, width, height }: FormProps): number =>
  fittedSize(fullForm(item).hebrew, width, height / HEBREW_LINE_HEIGHT);

function Printed(props: FormProps): ReactElement {
  const isAside = useContext(IsAsideContext);
  return (
    <HebrewText testID={isAside ? undefined : 'item-glyph'} size={sizeFor(props)}>
      {fullForm(props.item).hebrew}
    </HebrewText>
  );
}

function Handwritten(props: FormProps): ReactElement {
  const { item, width, height } = props;
  const size = 'handwrittenAsset' in item.record ? Math.min(width, height) / HEBREW_LINE_HEIGHT : sizeFor(props) * 0.9;
  return (
    <Handwriting
      testID="item-handwriting"
      hebrew={item.hebrew}
      size={Math.floor(size)}
      label={`${item.label}, handwritten`}
    />
  );
}

const FORMS = [
  { caption: 'Printed', Form: Printed },
  { caption: 'Handwritten', Form: Handwritten },
];

/** The printed and handwritten forms in one frame, in the order that Settings asks for. */
export function ItemForms({
  item,
  width,
  height,
  arrangement,
}: FormProps & { arrangement: keyof typeof FIRST_SHARE }): ReactElement {
  const styles = useStyles();
  const handwrittenFirst = useAppSelector((state) => state.settings.handwrittenFirst);
  const isStacked = arrangement === 'stacked';
  const [innerWidth, innerHeight] = [width - 2 * FRAME_INSET, height - 2 * FRAME_INSET];
  return (
    <Frame testID="item-forms" style={[!isStacked && styles.row, { width }]}>
      {(handwrittenFirst ? [...FORMS].reverse() : FORMS).map(({ caption, Form }, index) => {
        const share = index === 0 ? FIRST_SHARE[arrangement] : 1 - FIRST_SHARE[arrangement];
        const isStrip = isStacked && index === 1;
        const box = isStacked
          ? {
              width: isStrip ? Math.min(innerWidth * 0.6, innerWidth - CAPTION_WIDTH) : innerWidth,
              height: innerHeight * share,
            }
          : { width: innerWidth * share, height: innerHeight - CAPTION_HEIGHT };
        return (
          <View key={caption} style={[styles.form, index === 1 && (isStrip ? styles.strip : styles.divided)]}>
            <View style={[styles.form, box]}>
              <Form item={item} {...box} />
            </View>
            {(isStrip || !isStacked) && (
              <AppText variant="caption" color="fadedInk" maxScale={1.15}>
                {caption}
              </AppText>
            )}
          </View>
        );
      })}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  form: { alignItems: 'center', justifyContent: 'center' },
  divided: { borderLeftWidth: 1, borderColor: colors.faintRule },
  strip: { alignSelf: 'stretch', flexDirection: 'row-reverse', borderTopWidth: 1, borderColor: colors.faintRule },
}));
