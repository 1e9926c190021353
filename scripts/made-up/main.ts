import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'prettier';
import { madeUp } from '../../src/utils/exercise/madeUp';
import { entriesOf } from './entries';
import { makeList } from './makeList';

async function main(): Promise<void> {
  const list = makeList();
  const text = await format(JSON.stringify(list), { parser: 'json', printWidth: 120 });
  writeFileSync(path.join(__dirname, '../../assets/content/made-up.json'), text);

  const [before, after] = [new Set(entriesOf(madeUp)), new Set(entriesOf(list))];
  const added = [...after].filter((entry) => !before.has(entry));
  const gone = [...before].filter((entry) => !after.has(entry));
  for (const entry of added) console.log(entry);
  console.error(`${after.size} entries. ${gone.length} are gone, and the ${added.length} above are new.`);
}

void main();
