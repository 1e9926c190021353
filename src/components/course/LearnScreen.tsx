import type { ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import { selectNextLesson } from '../../services/store/lessonSelectors';
import { Heading } from '../common/Heading';
import { Screen } from '../common/Screen';
import { LessonRow } from '../lesson/LessonRow';
import { Path } from '../lesson/Path';
import { PathProgress } from '../lesson/PathProgress';
import { ReadRow } from '../reader/ReadRow';
import { LearnTiles } from './LearnTiles';
import { PracticeLink } from './PracticeLink';

/** The path is long, so it comes last, and its next lesson is repeated near the top. */
export function LearnScreen(): ReactElement {
  const next = useAppSelector(selectNextLesson);
  return (
    <Screen title="Learn" isTab>
      <Path next={next}>
        <ReadRow />
        {next && <LessonRow lesson={next} />}
        <Heading>Look up and practice</Heading>
        <LearnTiles />
        <PracticeLink />
        <Heading>The path</Heading>
        <PathProgress />
      </Path>
    </Screen>
  );
}
