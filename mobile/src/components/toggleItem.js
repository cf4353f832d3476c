/** Returns `items` without `item` when it is present, and otherwise with `item` at the end. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
