import type { CourseItem } from './courseItem';

/** Up to a grid's width of items. The first row of each letter's syllables has that letter as its heading. */
export interface GridRow {
  items: CourseItem[];
  headingId?: string;
}

export function gridRows(items: CourseItem[], columns: number, isGrouped: boolean): GridRow[] {
  const rows: GridRow[] = [];
  let lastLetterId: string | undefined;
  for (const item of items) {
    const letterId = isGrouped && item.itemType === 'syllable' ? item.record.letterId : undefined;
    const row = rows.at(-1);
    if (letterId !== lastLetterId) rows.push({ items: [item], headingId: letterId });
    else if (row && row.items.length < columns) row.items.push(item);
    else rows.push({ items: [item] });
    lastLetterId = letterId;
  }
  return rows;
}
