export { RulesScreen as default } from '../src/components/rules/RulesScreen';
