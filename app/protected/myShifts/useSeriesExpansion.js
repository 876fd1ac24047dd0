import { useState } from 'react';

function isItemOfSeries(item, seriesId) {
  const shift = item.shift ?? item.shifts?.[0];
  return Boolean(shift) && (shift.seriesId ?? shift.id) === seriesId;
}

/**
 * Holds which series items are expanded, above the list that recycles its rows. The series with
 * `postedSeriesId` starts expanded. `getExpansion(item)` returns `{ isExpanded, onToggle }`, and
 * `isLatestItem(item)` is true for the one that was posted or expanded last.
 */
export function useSeriesExpansion(postedSeriesId) {
  const [choicesByItemId, setChoicesByItemId] = useState({});
  const [lastToggle, setLastToggle] = useState(null);

  function getExpansion(item) {
    const isExpanded = choicesByItemId[item.id] ?? isItemOfSeries(item, postedSeriesId);
    const onToggle = () => {
      setChoicesByItemId({ ...choicesByItemId, [item.id]: !isExpanded });
      setLastToggle({ expandedItemId: isExpanded ? null : item.id, postedSeriesId });
    };
    return { isExpanded, onToggle };
  }

  function isLatestItem(item) {
    const isToggledSincePosting = lastToggle !== null && lastToggle.postedSeriesId === postedSeriesId;
    return isToggledSincePosting ? item.id === lastToggle.expandedItemId : isItemOfSeries(item, postedSeriesId);
  }

  return { getExpansion, isLatestItem };
}
