import { useState, type ReactElement } from 'react';
import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import type { Word } from '../../utils/course/course';
import { tilesOf } from '../../utils/hebrew/splitWord';
import { Appear } from '../common/Appear';
import { FRAME_INSET } from '../common/Frame';
import { fittedSize, HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import { StageFrame, StageView } from '../exercise/StageView';
import { Status } from '../exercise/Status';
import { useOnArrival } from '../exercise/useOnArrival';
import { frameBox } from '../exercise/useStage';
import { useCannotListen } from '../exercise/useCannotListen';
import { RevealFooter } from './RevealFooter';
import type { StepProps } from './StepFooter';
import { Tiles } from '../common/SyllableTiles';
import { TILE_READING_HEIGHT, tileSize } from '../common/TileButton';
import { useReadAlong } from '../common/useReadAlong';
import { WordMeaning } from './WordMeaning';

const MAX_WORD = 170;
const MAX_TILE = 60;
const INSTRUCTION = { text: 'Sound it out, from the right. Tap a tile for help.', icon: 'arrow-left' } as const;

interface Props extends StepProps {
  word: Word;
  isPassed: boolean;
}

/** A word and its syllables. Its reading and meaning wait until the learner has had a go. */
export function SoundOutStep({ word, stage, isPassed, onNext }: Props): ReactElement {
  const { announce } = useFeedback();
  const cannotListen = useCannotListen();
  const tiles = tilesOf(word);
  const wholeWord = tiles.length;
  const sounds = [...tiles.map(({ clip }) => clip), word.audioAsset];
  const { lit, say, sayUnasked } = useReadAlong(sounds);
  useClipsOnShow(sounds);
  const [heard, setHeard] = useState<number[]>([]);
  const isRevealed = isPassed || tiles.every((_, index) => heard.includes(index));
  useOnArrival(() => announce(INSTRUCTION.text));

  const everyTile = tiles.map((_, index) => index);
  // One syllable is the whole word already.
  const withWord = (parts: number[]): number[] => (tiles.length > 1 ? [...parts, wholeWord] : parts);
  const hear = (parts: number[]): void => {
    const all = [...heard, ...parts];
    // The last tile that was still unheard leads on to the whole word.
    const completes = !isRevealed && everyTile.every((index) => all.includes(index));
    setHeard(all);
    sayUnasked(completes ? withWord(parts) : parts);
    if (completes) announce(`${word.transliteration}: ${word.meaning}`);
  };

  const { isSplit, restWidth, height, fontScale } = stage;
  const size = tileSize(
    tiles.map(({ hebrew }) => hebrew),
    restWidth,
    Math.min(MAX_TILE, height * (isSplit ? 0.22 : 0.11)),
  );
  const tilesHeight = size * HEBREW_LINE_HEIGHT + SPACE.m + (cannotListen ? TILE_READING_HEIGHT : 0);
  const below = { width: restWidth, height: isSplit ? height - tilesHeight - SPACE.s : height * 0.25 };
  const frame = frameBox(stage, tilesHeight + below.height);
  const wordLimit = Math.min(MAX_WORD, (frame.height - 2 * FRAME_INSET) / HEBREW_LINE_HEIGHT);
  return (
    <>
      <StageView
        stage={stage}
        framed={
          <StageFrame stage={stage}>
            <Appear>
              <HebrewText
                testID="lesson-word"
                size={fittedSize(word.hebrew, frame.width - 2 * FRAME_INSET, wordLimit)}
                color={lit === wholeWord ? 'accent' : 'ink'}
              >
                {word.hebrew}
              </HebrewText>
            </Appear>
          </StageFrame>
        }
      >
        <Tiles
          tiles={tiles}
          size={size}
          lit={lit}
          asked={isRevealed ? undefined : heard}
          onPress={(index) => hear([index])}
        />
        {isRevealed ? (
          <WordMeaning word={word} box={below} fontScale={fontScale} />
        ) : (
          <Status line={INSTRUCTION} box={below} fontScale={fontScale} />
        )}
      </StageView>
      <RevealFooter
        isRevealed={isRevealed}
        onReveal={() => hear(everyTile)}
        onListen={() => say(withWord(everyTile))}
        onNext={onNext}
      />
    </>
  );
}
