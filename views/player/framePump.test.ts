import {Failure} from '../../media/failure';
import {createFramePump} from './framePump';
import {createTransport} from './transport';

jest.useFakeTimers();

const FRAME_MS = 40;
const GOP_FRAMES = 25;

const start = (costMs: number, brokenIndex?: number) => {
  const transport = createTransport(0, {startMs: 0, endMs: 60_000});
  const indexAt = (timeMs: number) => Math.floor(timeMs / FRAME_MS);
  const shown: {index: number; behindMs: number}[] = [];
  const onFailure = jest.fn();
  const onLate = jest.fn();
  const stop = createFramePump(transport)({
    indexAt,
    onFailure,
    onLate,
    prepare: async (timeMs, {keyframeOnly}) => {
      await new Promise<void>(resolve => setTimeout(resolve, costMs));
      const wanted = indexAt(timeMs);
      if (wanted === brokenIndex) {
        throw new Failure('broken');
      }
      const index = wanted - (keyframeOnly ? wanted % GOP_FRAMES : 0);
      return () =>
        shown.push({index, behindMs: transport.get().timeMs - timeMs});
    },
  });
  const pass = async (ms: number) => {
    for (let passed = 0; passed < ms; passed += 10) {
      transport.advance(10);
      await jest.advanceTimersByTimeAsync(10);
    }
  };
  const indexes = () => shown.map(({index}) => index);
  return {transport, shown, indexes, onFailure, onLate, pass, stop};
};

test('a quick decoder shows every frame once', async () => {
  const {transport, indexes, pass} = start(10);
  transport.toggle();
  await pass(220);
  expect(indexes()).toEqual([0, 1, 2, 3, 4, 5]);
});

test('a slow decoder skips frames, and shows each at its own time', async () => {
  const {transport, shown, onLate, pass} = start(300);
  transport.toggle();
  await pass(5000);
  const settled = shown.slice(2);
  expect(settled.length).toBeGreaterThan(10);
  expect(settled.filter(({behindMs}) => Math.abs(behindMs) > FRAME_MS)).toEqual(
    [],
  );
  expect(onLate).not.toHaveBeenCalled();
});

test('a decoder too slow even for that is reported', async () => {
  const {transport, onLate, pass} = start(2000);
  transport.toggle();
  await pass(5000);
  expect(onLate).toHaveBeenCalled();
});

test('a pause drops the frame fetched ahead, and shows its own', async () => {
  const {transport, indexes, pass} = start(300);
  transport.toggle();
  await pass(2000);
  transport.pause();
  await pass(1000);
  expect(Math.max(...indexes())).toBe(50);
  expect(indexes().at(-1)).toBe(50);
});

test('of many seeks, only the newest is fetched next', async () => {
  const {transport, indexes, pass} = start(50);
  [1000, 2000, 3000].forEach(transport.seek);
  await pass(500);
  expect(indexes()).toEqual([0, 75]);
});

test('slow scrubbing takes a keyframe, then the frame once the finger rests', async () => {
  const {transport, indexes, pass} = start(200);
  await pass(300);
  transport.setScrubbing(true);
  transport.seek(2400);
  await pass(1000);
  expect(indexes()).toEqual([0, 50, 60]);
});

test('a frame that fails is named, and play goes on', async () => {
  const {transport, indexes, onFailure, pass} = start(10, 2);
  transport.toggle();
  await pass(180);
  expect(onFailure.mock.calls).toEqual([['broken']]);
  expect(indexes()).toEqual([0, 1, 3, 4]);
});

test('nothing is shown after the screen is left', async () => {
  const {transport, indexes, pass, stop} = start(50);
  transport.toggle();
  stop();
  await pass(500);
  expect(indexes()).toEqual([]);
});
