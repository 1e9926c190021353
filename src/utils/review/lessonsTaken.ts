import type { Course, Lesson } from '../course/course';
import type { Tables } from '../progress/userData';

/** Those that were followed to their end, with a pass or without, and when. */
export function lessonsTaken(course: Course, records: Tables['lessons']): { lesson: Lesson; takenAt: string }[] {
  return course.lessons.flatMap((lesson) => {
    const takenAt = records[lesson.id]?.finishedAt ?? records[lesson.id]?.triedAt;
    return takenAt ? { lesson, takenAt } : [];
  });
}
