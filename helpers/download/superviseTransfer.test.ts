import type {TransferListener, TransferResult} from '../../services/Transport';
import {LIMITS} from './limits';
import {superviseTransfer} from './superviseTransfer';

/** A transport like the phones', which may never settle once it is stopped. */
const startScripted = () => {
  let listener!: TransferListener;
  let finish!: (result: TransferResult) => void;
  const stop = jest.fn();
  const outcome = superviseTransfer(
    {
      start: (_, given) => {
        listener = given;
        return {finished: new Promise(resolve => (finish = resolve)), stop};
      },
      move: jest.fn(),
    },
    {url: '', headers: {}, toUri: ''},
    LIMITS,
    {signal: new AbortController().signal, onProgress: () => {}},
  ).then(() => 'done', String);
  return {listener, finish, stop, outcome};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow download goes on for as long as bytes arrive', async () => {
  const {listener, finish, outcome} = startScripted();
  for (let bytes = 1; bytes <= 5; bytes++) {
    await jest.advanceTimersByTimeAsync(59_999);
    listener.onProgress(bytes);
  }
  finish({status: 200, writtenBytes: 5});
  expect(await outcome).toBe('done');
  expect(jest.getTimerCount()).toBe(0);
});

test('60 seconds with no new byte is a stall, whatever is reported', async () => {
  const {listener, stop, outcome} = startScripted();
  listener.onProgress(5);
  await jest.advanceTimersByTimeAsync(30_000);
  listener.onProgress(5);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await outcome).toMatch('nothing arrived for 60 seconds');
  expect(stop).toHaveBeenCalled();
});

test.each([
  [{status: 200, writtenBytes: 999}, 'before the whole file'],
  [{status: 200, writtenBytes: 2_000_000_001}, 'larger than 2 GB'],
  [{status: 404, writtenBytes: 0}, 'error 404'],
])(
  'a transport that calls %j a success is overruled',
  async (result, message) => {
    const {listener, finish, outcome} = startScripted();
    listener.onResponse(200, {'Content-Length': '1000'});
    finish(result);
    expect(await outcome).toMatch(message);
  },
);
