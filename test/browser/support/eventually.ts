import {setTimeout as sleep} from 'node:timers/promises';

/** Long enough for two slow cores. */
export const PATIENCE_MS = 60_000;

/** Waits for something that no locator can wait for. */
export const eventually = async (isSo: () => unknown, what = String(isSo)) => {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await isSo())) {
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${what}`);
    }
    await sleep(20);
  }
};

const LOOKS = 6;

/** What `find` still finds once the page has had time to settle. */
export const lasting = async <Fault>(find: () => Promise<Fault[]>) => {
  let faults = await find();
  for (let look = 1; look < LOOKS && faults.length > 0; look++) {
    await sleep(100 * look);
    faults = await find();
  }
  return faults;
};
