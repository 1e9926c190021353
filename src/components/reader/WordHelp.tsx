import { router } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { Fresh } from '../../providers/TapGuard';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { findRule } from '../../services/catalogue/catalogue';
import type { Rule, Tile } from '../../utils/course/course';
import type { WordReading } from '../../utils/hebrew/readWord';
import { AppText } from '../common/AppText';
import Icon from '../common/Icon';
import { barScale, MaxScaleContext, RoomContext } from '../common/maxScale';
import { MoreBelow, useMoreBelow } from '../common/MoreBelow';
import { KEYBOARD_SCROLLS } from '../common/Scroller';
import { SpeakingTiles } from '../common/SyllableTiles';
import { Tappable } from '../common/Tappable';
import { longestWordWidth } from '../common/textWidth';
import { tileSize } from '../common/TileButton';
import { useLayout, useRoom } from '../common/useLayout';
import { Transliteration } from '../course/Transliteration';
import { useCannotListen } from '../exercise/useCannotListen';
import type { Guide } from './Guide';
import { useSpread } from './Spread';
import { useGuideState } from './useGuide';

/** Tiles that would be smaller than the least go on to a second row. */
const TILE_SIZE = { least: 24, usual: 32 };

const SUPPLIED = {
  holam: 'The text leaves out a holam. The tiles put it in.',
  vowel: 'The text leaves out a vowel mark. The tiles put it in.',
};

const ICON_SIZE = 20;
/** A long reading shrinks to the size of body text before it breaks. */
const LEAST_READING_SCALE = 0.8;

/** The help has less room than a screen's bars, and its text stops growing sooner. */
const helpScale = (height: number): number => barScale(0.75 * height);

function WordTiles({ tiles }: { tiles: Tile[] }): ReactElement {
  const { height, fontScale } = useLayout();
  const texts = tiles.map(({ hebrew }) => hebrew);
  const size = tileSize(texts, useRoom(), TILE_SIZE.usual * Math.max(1, Math.min(fontScale, helpScale(height))));
  return <SpeakingTiles tiles={tiles} size={Math.max(TILE_SIZE.least, size)} />;
}

function RuleLink({ rule }: { rule: Rule }): ReactElement {
  return (
    <Tappable onPress={() => router.navigate(`/rule/${rule.id}`)} style={styles.rule}>
      <AppText variant="caption" color="accent" centered style={styles.link}>
        {rule.title}
      </AppText>
    </Tappable>
  );
}

function ReadingHelp({ reading }: { reading: WordReading }): ReactElement {
  const { ipa, transliteration, tiles, clip, meaning, otherReadings, supplied, ruleIds } = reading;
  const notes = [...(supplied ? [SUPPLIED[supplied]] : []), ...new Set(otherReadings.map(({ note }) => note))];
  const colors = useColors();
  const { speak } = useFeedback();
  const cannotListen = useCannotListen();
  const { height } = useLayout();
  const fittingScale = (useRoom() - ICON_SIZE - SPACE.xs) / longestWordWidth(transliteration, 'reading');
  const readingScale = Math.max(LEAST_READING_SCALE, Math.min(helpScale(height), fittingScale));
  const spelled = (
    <View style={styles.shrinking}>
      <MaxScaleContext value={readingScale}>
        <Transliteration ipa={ipa} />
      </MaxScaleContext>
    </View>
  );
  return (
    <>
      {tiles.length > 0 && <WordTiles tiles={tiles} />}
      <View style={styles.row}>
        {cannotListen ? (
          spelled
        ) : (
          <Tappable aria-label={`Play ${transliteration}`} onPress={() => speak(clip)} style={styles.reading}>
            <Icon name="volume-high" color={colors.accent} size={ICON_SIZE} />
            {spelled}
          </Tappable>
        )}
        {meaning !== undefined && <AppText centered>{`“${meaning}”`}</AppText>}
        <MaxScaleContext value={readingScale}>
          {otherReadings.map((other) => (
            <Transliteration key={other.ipa} ipa={other.ipa} isOther />
          ))}
        </MaxScaleContext>
      </View>
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="fadedInk" centered>
          {note}
        </AppText>
      ))}
      <View style={styles.row}>
        {ruleIds
          .flatMap((id) => findRule(id) ?? [])
          .map((rule, index) => (
            <RuleLink key={index} rule={rule} />
          ))}
      </View>
    </>
  );
}

/**
 * The room that is kept for help, so that help never covers a word or moves the page.
 * It shows its children until a word is tapped.
 */
export function WordHelp({ guide, children }: PropsWithChildren<{ guide: Guide }>): ReactElement {
  const { helpWidth: width } = useSpread();
  const { height } = useLayout();
  const help = useGuideState(guide, (state) => state.help);
  const view = useRef<ScrollView>(null);
  const [area, watcher] = useMoreBelow((y, animated) => view.current?.scrollTo({ y, animated }));
  // Each word's help starts at its top.
  useEffect(() => void view.current?.scrollTo({ y: 0, animated: false }), [help]);
  return (
    <MaxScaleContext value={helpScale(height)}>
      <RoomContext value={width}>
        <Fresh of={help}>
          <MoreBelow {...area} style={styles.area}>
            <ScrollView
              {...KEYBOARD_SCROLLS}
              {...watcher}
              ref={view}
              testID={help && 'word-help'}
              contentContainerStyle={[styles.content, { width }, !help && styles.waiting]}
            >
              {help?.source === 'unread' ? (
                <AppText centered>{help.message}</AppText>
              ) : help ? (
                <ReadingHelp reading={help} />
              ) : (
                children
              )}
            </ScrollView>
          </MoreBelow>
        </Fresh>
      </RoomContext>
    </MaxScaleContext>
  );
}

/** What to do, with an icon for a child who reads no English. */
export function Hint({ children }: { children: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.hint}>
      <Icon name="gesture-tap" color={colors.fadedInk} />
      <AppText color="fadedInk">{children}</AppText>
    </View>
  );
}

export function ByRuleNote(): ReactElement {
  return (
    <AppText variant="caption" color="fadedInk" centered>
      The readings of your own texts are worked out by rule, and a few will be wrong.
    </AppText>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flexGrow: 1, alignSelf: 'center', paddingTop: SPACE.s },
  waiting: { justifyContent: 'center', gap: SPACE.xs, paddingBottom: SPACE.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: SPACE.m },
  reading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
  rule: { justifyContent: 'center', maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.s },
});
