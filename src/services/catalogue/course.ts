import { categories } from '../../../assets/content/categories';
import extraTiles from '../../../assets/content/extra-tiles.json';
import finalForms from '../../../assets/content/final-forms.json';
import forms from '../../../assets/content/forms.json';
import lessons from '../../../assets/content/lessons.json';
import letters from '../../../assets/content/letters.json';
import lines from '../../../assets/content/lines.json';
import rules from '../../../assets/content/rules.json';
import syllables from '../../../assets/content/syllables.json';
import vowels from '../../../assets/content/vowels.json';
import words from '../../../assets/content/words.json';
import { buildCourse } from '../../utils/course/buildCourse';
import type { Course } from '../../utils/course/course';

export const course: Course = buildCourse({
  letters,
  finalForms,
  vowels,
  syllables,
  categories,
  words,
  forms,
  lessons,
  rules,
  lines,
  extraTiles,
});
