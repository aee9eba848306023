/**
 * Works on up to `width` items at once, and hands each result to `take` in the
 * items' order. At most `width` results are held, however many items there are.
 */
export const forEachInOrder = async <Item, Result>(
  items: Iterable<Item>,
  width: number,
  work: (item: Item) => Promise<Result>,
  take: (result: Result, item: Item) => void | Promise<void>,
) => {
  const started: {item: Item; result: Promise<Result>}[] = [];
  const finishOldest = async () => {
    const [{item, result}] = started.splice(0, 1);
    await take(await result, item);
  };
  try {
    for (const item of items) {
      const result = work(item);
      // A failure is thrown in its turn; until then it must count as handled.
      result.catch(() => {});
      if (started.push({item, result}) >= width) {
        await finishOldest();
      }
    }
    while (started.length > 0) {
      await finishOldest();
    }
  } finally {
    await Promise.allSettled(started.map(({result}) => result));
  }
};
