/** Returns a copy of `items` with `replacement` at the index of `item`. */
export function replaceItem<Item>(items: Item[], item: Item, replacement: Item): Item[] {
  const result = items.slice();
  result[items.lastIndexOf(item)] = replacement;
  return result;
}
