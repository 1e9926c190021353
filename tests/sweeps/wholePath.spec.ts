import { course } from '../../src/services/catalogue/course';
import { testLessons } from '../browser/lessonTests';

testLessons(course.lessons, { width: 320, height: 568, scale: 1, isRight: true });
testLessons(course.lessons, { width: 320, height: 568, scale: 2, isRight: false });
testLessons(course.lessons, { width: 568, height: 320, scale: 2, isRight: true });
