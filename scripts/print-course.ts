import { course } from '../src/services/catalogue/course';

console.log(JSON.stringify({ ...course, glossary: [...course.glossary.values()] }, null, 2));
