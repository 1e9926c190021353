import { planOf } from '../../../tests/support/lessons';
import { turnsOf } from '../../utils/lesson/lessonTurns';
import { course } from './course';

test.each(course.lessons)('in $id, whichever question is missed comes back before the lines', (lesson) => {
  for (const seed of [1, 2, 3]) {
    const plan = planOf(lesson, seed);
    for (const { id } of plan.filter(({ kind, checks }) => kind === 'exercise' && !checks)) {
      const ids = turnsOf(plan, { seed, missedStepIds: [id] }).map((turn) => turn.id);
      expect(ids.slice(0, ids.indexOf(`line:${lesson.lineIds[0]}`))).toContain(`${id}:again`);
    }
  }
});
