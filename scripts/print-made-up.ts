import { madeUp } from '../src/utils/exercise/madeUp';
import { entriesOf } from './made-up/entries';

console.log(entriesOf(madeUp).join('\n'));
