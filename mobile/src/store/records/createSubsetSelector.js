import { createSelector, lruMemoize } from "@reduxjs/toolkit";

function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

// Selects the wanted items of a list. The result stays the same array while only other items change.
export function createSubsetSelector(selectList, isWanted) {
  return createSelector([selectList], (items) => items.filter(isWanted), {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: hasSameItems }
  });
}
