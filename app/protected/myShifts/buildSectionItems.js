import { groupByKey } from '../../../functions/domain/arrays.js';

/** Returns list items: for each of `sections` that has records, a heading followed by those records. */
export function buildSectionItems(records, sections, getSection) {
  const recordsBySection = groupByKey(records, getSection);
  return sections
    .filter((section) => recordsBySection.has(section))
    .flatMap((section) => [
      { id: section, itemType: 'heading', section, count: recordsBySection.get(section).length },
      ...recordsBySection.get(section).map((record) => ({ id: record.id, itemType: 'record', section, record })),
    ]);
}
