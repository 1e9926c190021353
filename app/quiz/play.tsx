export { QuizScreen as default } from '../../src/components/quiz/QuizScreen';
