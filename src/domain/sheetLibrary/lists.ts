export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, currentIndex) => currentIndex !== index);
}
