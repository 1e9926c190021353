import { course } from '../src/services/course';

console.log(JSON.stringify(course, null, 2));
