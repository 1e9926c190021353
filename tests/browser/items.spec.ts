import { itemsByType } from '../../src/services/catalogue/catalogue';
import { testItems } from './itemTests';

// This category has the longest meanings. The sweeps try every item.
testItems(
  itemsByType.word.filter(({ record }) => record.categoryId === 'religion'),
  { width: 320, height: 568, scale: 2 },
);
