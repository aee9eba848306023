import {
  editedCopy,
  encoded,
  H264,
  infoOf,
  PICTURE,
  SOUND,
} from '../../test/fixtures/inspecting';
import {core, withPath} from '../../test/support/core';
import {uriOfPath} from '../fileUri';
import {measure} from '../measure/measure';
import {readAudioOverview} from '../picture/audioOverview';
import {openVideo} from '../picture/openVideo';

const CLIP = `${PICTURE} ${SOUND} ${H264} -c:a aac`;
const KEY = '0f'.repeat(16);
const protectedClip = () =>
  encoded(
    'mp4',
    `${CLIP} -encryption_scheme cenc-aes-ctr -encryption_key ${KEY} -encryption_kid ${KEY}`,
  );

test('an encrypted MP4 names its scheme beside its codecs', async () => {
  const {streams, warnings} = await infoOf(protectedClip());
  expect(streams).toMatchObject([
    {codec: 'h264', width: 96, frameRate: 25, encryption: 'CENC (cenc)'},
    {codec: 'aac', sampleRate: 48000, encryption: 'CENC (cenc)'},
  ]);
  expect(String(warnings)).toContain('Encrypted');
});

test('ciphertext gives no picture and no reading, while its packets do', async () => {
  const path = protectedClip();
  const info = await infoOf(path);
  await expect(openVideo(core, uriOfPath(path), info).facts()).rejects.toThrow(
    'Encrypted',
  );
  await expect(
    withPath(path, file => readAudioOverview(file, info)),
  ).rejects.toThrow('Encrypted');

  const {notes, ...values} = await withPath(path, file => measure(file, info));
  expect(values).toEqual(
    await withPath(path, file =>
      measure(file, info, {measurements: ['packets']}),
    ),
  );
  expect(values.longestGopFrames).toBe(10);
  expect(`${notes?.loudness} ${notes?.frozen}`).toMatch(/encrypted.*encrypted/);
});

test('of a broadcast, only the scrambled stream is encrypted', async () => {
  const path = editedCopy(encoded('ts', CLIP), bytes => {
    for (let at = 0; at < bytes.length; at += 188) {
      const isVideo = (bytes.readUInt16BE(at + 1) & 0x1fff) === 0x100;
      bytes[at + 3] |= isVideo ? 0x80 : 0;
    }
    return bytes;
  });
  const {streams} = await infoOf(path);
  expect(streams.map(({encryption}) => encryption)).toEqual([
    'Scrambled',
    undefined,
  ]);
});
