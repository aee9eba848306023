import {writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {ffmpeg, fixture} from '../support/fixture';
import {withApp} from './support/app';

const episode = fixture('episode.mkv', path => {
  const beside = (name: string, content: string | Buffer) => {
    writeFileSync(join(dirname(path), name), content);
    return join(dirname(path), name);
  };
  const cues = beside(
    'cues.srt',
    '1\n00:00:00,000 --> 00:00:01,000\nBonjour\n',
  );
  const chapters = beside(
    'chapters.txt',
    ';FFMETADATA1\n[CHAPTER]\nTIMEBASE=1/1000\nSTART=500\nEND=2000\ntitle=<b>Fin</b> {déjà}\n',
  );
  ffmpeg`-f lavfi -i testsrc2=s=320x180:r=24000/1001:d=2
    -f lavfi -i sine=r=48000:d=2 -i ${cues} -i ${chapters}
    -map 0 -map 1 -map 2 -map_chapters 3 -c:v libx264 -c:a aac -ac 6 -c:s srt
    -attach ${beside('Title.ttf', Buffer.alloc(12300))}
    -attach ${beside('Signs.otf', Buffer.alloc(456000))}
    -metadata:s:t mimetype=font/ttf ${path}`;
});

test('acceptance 11: an MKV lists each font with its size', () =>
  withApp({pro: true, size: 'desktop'}, async app => {
    await app.importFile(episode());
    await app.openTab('Attachments');
    expect(await app.screen.getByRole('tabpanel').innerText()).toMatch(
      /Title\.ttf\s+12\.3 kB[^]*Signs\.otf\s+456 kB/,
    );
    await app.checkAccessibility();

    await app.openTab('Chapters');
    await app
      .button('<b>Fin</b> {déjà} 00:00:00.500 to 00:00:02.000')
      .waitFor();
    await app.openTab('Video');
    await app.button(/^Frame rate 23\.976 fps/).waitFor();
    await app.openTab('Audio');
    await app.button('Sample rate 48 kHz').waitFor();
    await app.checkAccessibility();
  }));

test('a locked field shows its name, holds no value and leads to Upgrade', () =>
  withApp({}, async app => {
    await app.importFile(episode());
    await app.openTab('Audio');
    await app.button(/^Codec AAC/).waitFor();
    expect(await app.screen.innerHTML()).not.toMatch(/48 kHz|23\.976/);
    await app.checkAccessibility();
    await app.button('Sample rate Pro, locked').click();
    await app.waitForScreen('Upgrade');
    expect(await app.clipboard()).toBe('');
  }));

test("numbers follow the device's region", () =>
  withApp({pro: true, locale: 'de-DE'}, async app => {
    await app.importFile(episode());
    expect(await app.screen.getByTestId('badges').innerText()).toContain(
      '23,976',
    );
  }));

test('with large text, the preview can give its room to the tables', () =>
  withApp({textScale: 2}, async app => {
    const room = async () =>
      (await app.screen.getByRole('tabpanel').boundingBox())!.height;
    await app.importFile(episode());
    await app.button('Play').waitFor();
    const before = await room();
    await app.button('Hide preview').click();
    await app.button('Play').waitFor({state: 'hidden'});
    expect(await room()).toBeGreaterThan(before + 200);
    await app.checkAccessibility();
    await app.button('Show preview').click();
    await app.button('Play').waitFor();
  }));
