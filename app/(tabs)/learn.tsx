export { LearnScreen as default } from '../../src/components/course/LearnScreen';
