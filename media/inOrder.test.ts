import {setTimeout as pause} from 'node:timers/promises';
import {forEachInOrder} from './inOrder';

test('results keep their order, with a bounded number under way', async () => {
  const taken: number[] = [];
  let started = 0;
  let mostHeld = 0;
  await forEachInOrder(
    [9, 1, 5, 0, 3, 2],
    3,
    delay => {
      mostHeld = Math.max(mostHeld, ++started - taken.length);
      return pause(delay, delay);
    },
    result => {
      taken.push(result);
    },
  );
  expect(taken).toEqual([9, 1, 5, 0, 3, 2]);
  expect(mostHeld).toBe(3);
});

test('a failure is thrown only once the work under way has ended', async () => {
  const finish = jest.fn();
  const work = (fails: boolean) =>
    fails ? Promise.reject(new Error('no')) : pause(5).then(finish);
  await expect(
    forEachInOrder([true, false], 2, work, () => {}),
  ).rejects.toThrow('no');
  expect(finish).toHaveBeenCalled();
});
