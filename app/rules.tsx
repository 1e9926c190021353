export { RulesScreen as default } from '../src/components/lesson/RulesScreen';
