import {withApp} from './support/app';
import {layoutFaults} from './support/layoutFaults';
import {tourOf} from './support/tour';

const TOUR_MS = 600_000;

test(
  'every screen holds at 360 pt wide with text at 200%',
  () =>
    withApp({pro: true, textScale: 2, reducedMotion: true}, async app => {
      const faults: string[] = [];
      const legs = tourOf(app, async state => {
        const found = await layoutFaults(app.page);
        await app
          .checkAccessibility()
          .catch(error => found.push(error.message));
        faults.push(...found.map(fault => `${state}: ${fault}`));
      });
      for (const leg of Object.values(legs)) {
        await leg();
      }
      expect(faults).toEqual([]);
    }),
  TOUR_MS,
);
