export { QuizSetupScreen as default } from '../../src/components/quiz/QuizSetupScreen';
