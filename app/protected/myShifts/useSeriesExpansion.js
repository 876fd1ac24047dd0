import { useState } from 'react';

/**
 * Returns `getExpansion(item)`, the `{ isExpanded, onToggle }` of a series item. The state lives above the list,
 * which recycles its rows. The series with `initialSeriesId` starts expanded.
 */
export function useSeriesExpansion(initialSeriesId) {
  const [choicesByItemId, setChoicesByItemId] = useState({});

  return function getExpansion(item) {
    const isExpanded = choicesByItemId[item.id] ?? item.shifts[0].seriesId === initialSeriesId;
    return { isExpanded, onToggle: () => setChoicesByItemId({ ...choicesByItemId, [item.id]: !isExpanded }) };
  };
}
