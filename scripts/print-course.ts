import { course } from '../src/services/catalogue/course';

console.log(JSON.stringify(course, null, 2));
