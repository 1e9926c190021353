import categories from '../../assets/content/categories.json';
import finalForms from '../../assets/content/final-forms.json';
import letters from '../../assets/content/letters.json';
import syllables from '../../assets/content/syllables.json';
import vowels from '../../assets/content/vowels.json';
import words from '../../assets/content/words.json';
import { buildCourse } from '../utils/buildCourse';
import type { Course } from '../utils/course';

export const course: Course = buildCourse({ letters, finalForms, vowels, syllables, categories, words });
