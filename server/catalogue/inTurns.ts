import {setImmediate as nextTurn} from 'node:timers/promises';

const ITEMS_A_TURN = 100;

/** Long work that lets waiting requests through every few milliseconds. */
export async function forEachInTurns<Item>(
  items: readonly Item[],
  work: (item: Item, index: number) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_A_TURN === 0) {
      await nextTurn();
    }
    work(item, index);
  }
}
