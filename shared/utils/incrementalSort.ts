/** Beyond this many changed items, one full sort is quicker than inserting each. */
const MAX_INCREMENTAL_CHANGE_COUNT = 16;

/** Returns the parts of two arrays that remain without their common prefix and suffix. */
function findChangedItems<Item>(
  oldItems: Item[],
  newItems: Item[],
): { removed: Item[]; added: Item[] } {
  let start = 0;
  let oldEnd = oldItems.length;
  let newEnd = newItems.length;
  while (start < oldEnd && start < newEnd && oldItems[start] === newItems[start]) start += 1;
  while (start < oldEnd && start < newEnd && oldItems[oldEnd - 1] === newItems[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  return { removed: oldItems.slice(start, oldEnd), added: newItems.slice(start, newEnd) };
}

/**
 * Returns a function that sorts immutable items by updating its previous result, which it returns
 * as it is if no item changed. `compare` must not return 0 for two different items.
 */
export function createIncrementalSort<Item>(
  compare: (a: Item, b: Item) => number,
): (items: Item[]) => Item[] {
  let previousItems: Item[] = [];
  let sortedItems: Item[] = [];

  return (items) => {
    const { removed, added } = findChangedItems(previousItems, items);
    const changeCount = removed.length + added.length;
    previousItems = items;

    if (changeCount > MAX_INCREMENTAL_CHANGE_COUNT) {
      sortedItems = items.slice().sort(compare);
    } else if (changeCount > 0) {
      sortedItems = sortedItems.slice();
      for (const item of removed) sortedItems.splice(sortedItems.indexOf(item), 1);
      for (const item of added) {
        const index = sortedItems.findIndex((other) => compare(item, other) < 0);
        sortedItems.splice(index === -1 ? sortedItems.length : index, 0, item);
      }
    }
    return sortedItems;
  };
}
