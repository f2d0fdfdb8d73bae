const LARGEST_BATCH = 500;

interface Waiting<Item, Result> {
  item: Item;
  settle(result: Promise<Result>): void;
}

/**
 * Works on one batch at a time, of all the items that came meanwhile. However
 * many sockets ask, that takes one database connection and leaves the rest free
 * for alerts. Each caller gets the result of its batch.
 */
export function batched<Item, Result>(
  work: (items: Item[]) => Promise<Result>,
) {
  const queue: Waiting<Item, Result>[] = [];
  let isWorking = false;

  async function drain() {
    isWorking = true;
    while (queue.length > 0) {
      const batch = queue.splice(0, LARGEST_BATCH);
      const result = work(batch.map(waiting => waiting.item));
      batch.forEach(waiting => waiting.settle(result));
      await Promise.allSettled([result]);
    }
    isWorking = false;
  }

  return (item: Item) =>
    new Promise<Result>(settle => {
      queue.push({item, settle});
      if (!isWorking) {
        drain();
      }
    });
}
