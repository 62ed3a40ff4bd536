import { chunk } from 'es-toolkit/array';

const BATCH_SIZE = 100;

/** Lets React commit and the screen paint before more synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** `items.map(mapItem)`, yielding to the event loop before each batch. */
export async function mapInBatches<Item, Mapped>(
  items: readonly Item[],
  mapItem: (item: Item) => Mapped,
): Promise<Mapped[]> {
  const mappedItems: Mapped[] = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    await yieldToEventLoop();
    mappedItems.push(...batch.map(mapItem));
  }
  return mappedItems;
}
