import {PAL_SPEC, passingClip} from '../fixtures/batch';
import {withApp} from './support/app';
import {eventually} from './support/eventually';

const line = (record: unknown) => JSON.stringify([1, record]);
const recent = (displayName: string, lastOpenedAt = '2026-03-14T09:30:00Z') =>
  line({
    id: displayName,
    displayName,
    localUri: `file:///${displayName}`,
    lastOpenedAt,
  });

const storage = {
  'nitpick:recents': [
    recent('first.mp4'),
    recent('cut-off.mp4').slice(0, 40),
    recent('undated.mp4', 'never'),
    recent('last.mp4'),
  ].join('\n'),
  'nitpick:specs': [line({name: 'Ruleless', rules: 7}), line(PAL_SPEC)].join(
    '\n',
  ),
  'nitpick:checks': line({result: null}),
  'nitpick:stills': '\0\0\0\0',
  'nitpick:settings': line(null),
};

test('damaged stored state costs only the damaged records, never a spec or Pro', () =>
  withApp({pro: true, storage, switches: {offline: true}}, async app => {
    // What is left must also outlast being written back.
    await app.open(passingClip());
    await eventually(() =>
      app.page.evaluate('localStorage["nitpick:recents"].includes("pal.mp4")'),
    );
    await app.restart();
    await app.see('last.mp4');
    expect(await app.screen.getByText(/\.mp4$/).allInnerTexts()).toEqual([
      'pal.mp4',
      'first.mp4',
      'last.mp4',
    ]);

    await app.button(/^pal.mp4/).click();
    await app.button('Check Spec').click();
    await app.see('PAL master');
    expect(await app.screen.getByText('Ruleless').count()).toBe(0);
    await app.button(/^PAL master/).click();
    await app.see('1 passed');
  }));
