import {leadClock} from './leadClock';
import {timeRuler} from './ruler';
import {createTransport} from './transport';

jest.useFakeTimers();

test('J and L double the speed up to 8×, and turn round at 1×', () => {
  const transport = createTransport(5000, {startMs: 0, endMs: 10_000});
  const rates = ([1, 1, 1, 1, 1, -1, -1, 1] as const).map(direction => {
    transport.shuttle(direction);
    return transport.get().rate;
  });
  expect(rates).toEqual([1, 2, 4, 8, 8, -1, -2, 1]);
});

test('play stops at either end, and starts over from the last', () => {
  const transport = createTransport(9000, {startMs: 0, endMs: 10_000});
  transport.toggle();
  transport.advance(2000);
  expect(transport.get()).toMatchObject({timeMs: 10_000, rate: 0});
  transport.toggle();
  expect(transport.get()).toMatchObject({timeMs: 0, rate: 1});
  transport.shuttle(-1);
  transport.advance(16);
  expect(transport.get()).toMatchObject({timeMs: 0, rate: 0});
});

test('the clock waits under a finger, and goes on when it lifts', () => {
  const transport = createTransport(0, {startMs: 0, endMs: 10_000});
  transport.toggle();
  transport.setScrubbing(true);
  transport.seek(3000);
  transport.advance(100);
  expect(transport.get().timeMs).toBe(3000);
  transport.setScrubbing(false);
  transport.advance(100);
  expect(transport.get().timeMs).toBe(3100);
});

describe('led by a system player', () => {
  const start = (firstSeconds: number) => {
    const transport = createTransport(2000, {startMs: 0, endMs: 60_000});
    const player = {
      seconds: firstSeconds,
      seek: jest.fn(),
      getCurrentPosition: async () => player.seconds,
    };
    const onChange = jest.fn();
    transport.toggle();
    const stop = leadClock(player, transport, 0, onChange);
    return {transport, player, onChange, stop};
  };

  test('the clock ignores where the player was before its seek', async () => {
    const {transport, player, onChange, stop} = start(40);
    await jest.advanceTimersByTimeAsync(300);
    transport.advance(300);
    expect(player.seek).toHaveBeenCalledWith(2, 0);
    expect(transport.get().timeMs).toBe(2000);
    player.seconds = 2.125;
    await jest.advanceTimersByTimeAsync(20);
    expect(transport.get().timeMs).toBe(2125);
    expect(onChange.mock.calls).toEqual([['rolling']]);
    stop();
  });

  test('a player that plays on from elsewhere is followed there', async () => {
    const {transport, player, stop} = start(30);
    for (let step = 0; step < 16; step++) {
      player.seconds += 0.125;
      await jest.advanceTimersByTimeAsync(125);
    }
    expect(transport.get().timeMs).toBe(32_000);
    stop();
  });

  test('a player that never moves is given up, and the clock runs alone', async () => {
    const {transport, onChange, stop} = start(2);
    await jest.advanceTimersByTimeAsync(5000);
    expect(onChange.mock.calls).toEqual([['stalled']]);
    stop();
    transport.advance(40);
    expect(transport.get().timeMs).toBe(2040);
  });
});

test.each([
  ['90', 90_000],
  ['1:30', 90_000],
  [' 00:01:30,5 ', 90_500],
  ['1:75', undefined],
  ['10:00', undefined],
  ['-1', undefined],
  ['', undefined],
])('in five minutes of sound, "%s" is at %s ms', (text, timeMs) => {
  expect(timeRuler({durationMs: 300_000}).timeOfText(text)).toBe(timeMs);
});
