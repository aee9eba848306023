import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ROOT_FOLDER} from '../../scripts/folders';
import {oddRateClip} from '../fixtures/pro';
import {scratchFolder} from '../support/fixture';
import {withApp} from './support/app';
import {eventually} from './support/eventually';
import {rawPageOf} from './support/rawPage';

/** Runs `npm run dev`'s program on a machine that has no build tools. */
const withToollessServer = async (
  cacheHome: string,
  work: (address: string, output: string) => Promise<void>,
) => {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts'],
    {
      cwd: ROOT_FOLDER,
      env: {
        ...process.env,
        NODE_ENV: undefined,
        PATH: cacheHome,
        PORT: '0',
        XDG_CACHE_HOME: cacheHome,
      },
    },
  );
  const ended = once(server, 'exit');
  let output = '';
  server.stdout.on('data', text => (output += text));
  server.stderr.on('data', text => (output += text));
  try {
    await eventually(() => output.includes('Nitpick is at'));
    await work(/Nitpick is at (\S+)/.exec(output)![1], output);
  } finally {
    server.kill();
    await ended;
  }
};

test('without build tools it starts visibly canned, and keeps handed files over a restart', async () => {
  const cacheHome = scratchFolder();
  let uri = '';
  await withToollessServer(cacheHome, async (address, output) => {
    expect(output).toMatch(/Debian: .*cmake.*libavformat-dev/);
    uri = await (await rawPageOf(address, 'laptop')).upload('a.txt', 'kept');
  });

  await withToollessServer(cacheHome, async address => {
    const {url} = await rawPageOf(address, 'laptop');
    expect(await (await fetch(url('/file', {uri}))).text()).toBe('kept');

    await withApp({address, devBar: true}, async app => {
      await app.page.getByText('Canned probe').waitFor();
      await app.button('Canned feature.mov').click();
      await app.screen.getByText('HEVC').first().waitFor();
      await app.openCanned('Canned damaged.mp4');
      await app.screen.getByText("Can't read this file").waitFor();
      await app.button('Back').click();
      await app.importFile(oddRateClip());
      await app.screen.getByText('only canned samples open').waitFor();
    });
  });
}, 300_000);
