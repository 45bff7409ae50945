/** Keeps one item per id. Items repeat when their order changes between two page requests. */
export function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
