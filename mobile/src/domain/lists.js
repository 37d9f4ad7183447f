/** Returns a copy of `items` with the element at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = items.filter((_, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems;
}
