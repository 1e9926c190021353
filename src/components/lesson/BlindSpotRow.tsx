import type { ReactElement } from 'react';
import { findItem, getRule } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import type { Lesson } from '../../utils/course/course';
import { fullForm } from '../../utils/course/courseItem';
import { quoted } from '../../utils/quoted';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { Row } from '../common/Row';
import { lessonName } from './lessonName';

interface Props {
  /** Of signs and rules. */
  cardIds: string[];
  onOpen: (lesson: Lesson) => void;
}

function faceOf(cardId: string): { hebrew: string; label: string } {
  const item = findItem(cardId);
  if (item) return fullForm(item);
  const { emblem, title } = getRule(cardId);
  return { hebrew: emblem, label: quoted(title) };
}

/** Names the first of the cards on the path, and leads to its lesson. */
export function BlindSpotRow({ cardIds, onOpen }: Props): ReactElement | null {
  const lesson = course.lessons.find(({ teaches }) => teaches.some((id) => cardIds.includes(id)));
  const cardId = lesson?.teaches.find((id) => cardIds.includes(id));
  if (!lesson || !cardId) return null;
  const { hebrew, label } = faceOf(cardId);
  return (
    <Row
      testID="blind-spot"
      title={`Work on ${label}`}
      detail={`${lessonName(lesson)} · ${lesson.title}`}
      leading={
        <HebrewText size={fittedSize(hebrew, 76, 44)} color="accent">
          {hebrew}
        </HebrewText>
      }
      onPress={() => onOpen(lesson)}
    />
  );
}
