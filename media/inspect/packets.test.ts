import {encoded, ntscClip} from '../../test/fixtures/inspecting';
import {withPath} from '../../test/support/core';
import {ffprobe} from '../../test/support/fixture';
import {PACKET_FLAGS, readPackets} from './packets';

test.each([
  ['mp4', ''],
  ['mp4', '-movflags frag_keyframe+dash+global_sidx'],
  ['mkv', ''],
  ['ts', ''],
])('lists the packets of %s %s as ffprobe does', async (extension, options) => {
  const path = encoded(extension, `-c copy ${options}`, ntscClip());
  const {packets} = JSON.parse(
    String(
      ffprobe`-select_streams 0 -show_entries packet=pts,size,flags -of json ${path}`,
    ),
  );
  const {tables, reachedEnd} = await withPath(path, file =>
    readPackets(file, {streamIndex: 0}),
  );
  const [{pts, sizes, flags}] = tables;
  expect([tables.length, reachedEnd]).toEqual([1, true]);
  expect(packets).toMatchObject(
    [...pts].map((time, i) => ({
      pts: time,
      size: String(sizes[i]),
      flags: expect.stringMatching(flags[i] & PACKET_FLAGS.key ? /^K/ : /^_/),
    })),
  );
});

test('keeps to a budget', async () => {
  const path = encoded('mkv', '-c copy ', ntscClip());
  const {tables, reachedEnd} = await withPath(path, file =>
    readPackets(file, {maxBytes: 20000}),
  );
  expect(reachedEnd).toBe(false);
  expect(Math.max(...tables[0].positions)).toBeLessThan(22000);
});
