import { NO_SKILL } from '../../src/utils/exercise/grid';
import { NAME } from '../../src/utils/hebrew/readingRules';
import type { Table } from './table';

// Nothing is made up from a name of God. These two stand among real words instead.

export const NAME_TABLE: Table = {
  rows: ['r_name', NO_SKILL],
  columns: ['r_name', NO_SKILL],
  cells: [
    { hebrew: NAME, ipa: 'adoˈnaj' },
    { hebrew: 'אֲדָמָה', ipa: 'adaˈma' },
    { hebrew: 'יְדֵי', ipa: 'jeˈdej' },
    { hebrew: 'יְמֵי', ipa: 'jeˈmej' },
  ],
};

export const YISRAEL_TABLE: Table = {
  rows: ['c_yod', 'c_mem'],
  columns: ['c_sin', 'c_shin'],
  cells: [
    { hebrew: 'יִשְׂרָאֵל', ipa: 'jisʁaˈʔel' },
    { hebrew: 'יִשְׁמְרוּ', ipa: 'jiʃmeˈʁu' },
    { hebrew: 'מִשְׂרָדִים', ipa: 'misʁaˈdim' },
    { hebrew: 'מִשְׁמָרוֹת', ipa: 'miʃmaˈʁot' },
  ],
};
