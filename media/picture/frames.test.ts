import {
  copyFileSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import * as clips from '../../test/fixtures/awkwardClips';
import {fieldCoded, fieldCodedMp4} from '../../test/fixtures/fieldCoded';
import {
  numberedDropFrame,
  numberedMp4,
  numberShown,
} from '../../test/fixtures/numbered';
import {damagedCopiesOf, FUZZ} from '../../test/support/damage';
import {ffmpeg, fixture, scratchFolder} from '../../test/support/fixture';
import {openClip, probe, upTo} from '../../test/support/frames';
import {Cancelled, Failure} from '../failure';
import {uriOfPath} from '../fileUri';

const open = async (path: string) => {
  const id = await openClip(path);
  const {timeline} = await probe.videoFacts(id);
  const numberAt = async (timeMs: number) =>
    numberShown((await probe.frameAt(id, timeMs)).picture);
  return {id, timeline, numberAt};
};

const saved = (bytes: Uint8Array, path = join(scratchFolder(), 'clip')) => {
  writeFileSync(path, bytes);
  return path;
};

test.each([
  ['B-frames', clips.plain, 0, 60],
  ['an edit list', clips.editList, 10, 50],
  ['a late start', clips.lateVideo, 0, 60],
  ['a variable rate', clips.variableRate, 0, 60],
  ['millisecond ticks', clips.millisecondTicks, 0, 60],
  ['open GOPs in H.264', clips.openGop, 0, 63],
  ['open GOPs in HEVC', clips.hevcOpenGop, 0, 60],
  ['a start within a GOP', clips.startedMidway, 12, 51],
  ['a program stream', clips.programStream, 0, 60],
  ['MXF', clips.mxf, 0, 60],
  ['MPEG-4 in AVI', clips.mpeg4Avi, 0, 60],
  ['H.264 in AVI', clips.h264Avi, 0, 60],
  ['times in decoding order', clips.mistimed, 0, 60],
  ['no container', clips.bareStream, 0, 60],
  ['a repeated timestamp', clips.repeatedTime, 0, 60],
  ['a clock that starts again', clips.joined, 0, 60],
  ['hidden frames', clips.hiddenFrames, 0, 60],
  ['a packet for each field', fieldCoded, 0, 20],
  ['a sample for each field', fieldCodedMp4, 0, 20],
  ['ProRes', numberedDropFrame, 0, 30],
])(
  'jumps and steps give the right frames with %s',
  async (_, clip, first, count) => {
    const {id, timeline} = await open(clip());
    expect(timeline).toMatchObject({frameCount: count, isExact: true});
    const forward = upTo(count);
    const shuffled = forward.map(index => (index * 37 + 11) % count);
    const order = [...shuffled, ...forward, ...upTo(count).reverse()];
    const shown = [];
    for (const wanted of order) {
      const {index, picture, damage} = await probe.frameAt(
        id,
        timeline.timeOf(wanted),
      );
      shown.push([index, numberShown(picture), damage]);
    }
    expect(shown).toEqual(
      order.map(index => [index, first + index, undefined]),
    );
  },
);

test('a time means the frame that is showing then', async () => {
  const late = await open(clips.lateVideo());
  expect(late.timeline.timeOf(0)).toBe(500);
  expect(await Promise.all([0, 539.9, 540, 9999].map(late.numberAt))).toEqual([
    0, 0, 1, 59,
  ]);
  const variable = await open(clips.variableRate());
  expect(await variable.numberAt(2650)).toBe(50);
  expect(variable.timeline.timecodeOf(50)).toBe('00:00:02:15');
  expect((await open(clips.openGop())).timeline.timeOf(0)).toBe(0);
});

test('a frame carries the file’s own drop-frame timecode', async () => {
  const {id, timeline} = await open(numberedDropFrame());
  expect(await probe.frameAt(id, 350)).toMatchObject({
    itemId: id,
    index: 10,
    timecode: '00:01:00;02',
  });
  expect(timeline.indexOfTimecode('00:01:00;21')).toBe(29);
  expect(timeline.indexOfTimecode('00:01:00;22')).toBeUndefined();
  expect(timeline.indexOfTimecode('00:00:59;19')).toBeUndefined();
});

test('scrubbing can take the keyframe before', async () => {
  const {id} = await open(clips.plain());
  const frame = await probe.frameAt(id, 1900, {keyframeOnly: true});
  expect(frame).toMatchObject({index: 25, isKeyframe: true});
  expect(numberShown(frame.picture)).toBe(25);
});

test('a huge file shows frames before they are all listed', async () => {
  const path = join(scratchFolder(), 'huge.mkv');
  copyFileSync(clips.millisecondTicks(), path);
  truncateSync(path, 129 * 2 ** 20);
  const {id, timeline, numberAt} = await open(path);
  expect(timeline.isExact).toBe(false);
  for (const index of [0, 50, 23, 24, 22]) {
    expect(await numberAt(timeline.timeOf(index))).toBe(index);
  }
  expect(await probe.frameAt(id, 2300, {keyframeOnly: true})).toMatchObject({
    index: 48,
    isEstimated: true,
  });
  expect(await probe.exactTimeline(id)).toMatchObject({
    frameCount: 60,
    isExact: true,
  });
  expect(await probe.frameAt(id, 1001)).toMatchObject({
    index: 24,
    isEstimated: false,
  });
  rmSync(path);
});

describe('damage', () => {
  const grainy = fixture('grainy.mp4', path => {
    ffmpeg`-f lavfi -i testsrc2=s=256x144:d=1,noise=alls=20:allf=t
      -c:v libx264 -x264-params keyint=10:bframes=1:b-adapt=0:scenecut=0 ${path}`;
  });
  const damageIn = async (bytes: Uint8Array) => {
    const {id, timeline} = await open(saved(bytes));
    const frames = upTo(timeline.frameCount).map(index =>
      probe.frameAt(id, timeline.timeOf(index)),
    );
    return (await Promise.all(frames)).flatMap(({index, damage}) =>
      damage ? [[index, damage.id]] : [],
    );
  };

  // Packet 3 holds frame 4, and packet 4 holds frame 3, on which none leans.
  test('a frame that can’t be decoded is named, and play goes on', async () => {
    expect(await damageIn(clips.withDamagedPacket(grainy(), 4, 0))).toEqual([
      [3, 'picture.missing'],
    ]);
  });

  test('a frame that the decoder patched up is named', async () => {
    expect(await damageIn(clips.withDamagedPacket(grainy(), 3, 0.2))).toEqual([
      [4, 'picture.concealed'],
    ]);
  });

  test('play recovers at the keyframe after a wild timestamp', async () => {
    const wild = ffmpeg`-i ${grainy()} -c copy -bsf:v setts=pts='PTS+99/TB*eq(N\,4)' -f matroska -`;
    const {id} = await open(saved(wild));
    const frames = await Promise.all(
      upTo(20).map(index => probe.frameAt(id, 40 * index)),
    );
    expect(frames.slice(10).filter(({damage}) => damage)).toEqual([]);
  });

  test('a download whose second half is still zeros plays up to there', async () => {
    const path = join(scratchFolder(), 'partial.mp4');
    ffmpeg`-stream_loop 3 -i ${numberedMp4()} -an -c copy -movflags faststart ${path}`;
    const bytes = readFileSync(path);
    const middle = (bytes.indexOf('mdat') + bytes.length) >> 1;
    const {id, numberAt} = await open(saved(bytes.fill(0, middle)));
    expect((await probe.frameAt(id, 30000)).damage?.id).toBe('picture.missing');
    await expect(
      probe.captureStill(id, 30000, uriOfPath(`${path}.png`)),
    ).rejects.toThrow('can’t be decoded');
    expect(await numberAt(4000)).toBe(100);
  });

  test('any damage gives a frame or a reason', async () => {
    const path = saved(readFileSync(clips.millisecondTicks()));
    const info = await probe.probe('damaged', uriOfPath(path));
    const property = fc.asyncProperty(
      damagedCopiesOf(readFileSync(path)),
      fc.nat(2500),
      async (bytes, timeMs) => {
        const release = probe.acquire(uriOfPath(saved(bytes, path)), info);
        await probe.scopeSample('damaged', timeMs).then(
          ({index}) => expect(index).toBeGreaterThanOrEqual(0),
          error =>
            expect(error).toMatchObject({
              code: expect.stringMatching(/invalid|unsupported|tooLarge/),
            }),
        );
        release();
      },
    );
    await fc.assert(property, FUZZ);
  });
});

describe('holding an item', () => {
  const descriptors = () => readdirSync('/dev/fd').length;

  test('the decoder lives until the last holder leaves, which cancels its work', async () => {
    const uri = uriOfPath(clips.plain());
    const info = await probe.probe('held', uri);
    const [first, second] = upTo(2).map(() => probe.acquire(uri, info));
    await probe.frameAt('held', 0);
    const underWay = probe.frameAt('held', 40);
    first();
    first();
    expect((await underWay).index).toBe(1);
    const abandoned = probe.frameAt('held', 2000);
    second();
    await expect(abandoned).rejects.toBeInstanceOf(Cancelled);
  });

  test('a probed item needs no holder, and leaves no file open', async () => {
    await probe.probe('probed', uriOfPath(clips.plain()));
    const before = descriptors();
    expect(numberShown((await probe.frameAt('probed', 400)).picture)).toBe(10);
    expect(descriptors()).toBeLessThanOrEqual(before);
  });

  test('only the latest probed items are remembered', async () => {
    for (const number of upTo(17)) {
      await probe.probe(`item ${number}`, uriOfPath(clips.plain()));
    }
    await expect(probe.frameAt('item 0', 0)).rejects.toBeInstanceOf(Failure);
    expect((await probe.frameAt('item 1', 0)).index).toBe(0);
  });

  test('a cancelled seek leaves the next one right', async () => {
    const {id, numberAt} = await open(clips.openGop());
    for (const index of [58, 22, 46, 10]) {
      const controller = new AbortController();
      const seek = probe.frameAt(id, 40 * index, {signal: controller.signal});
      setImmediate(() => controller.abort());
      await seek.catch(error => expect(error).toBeInstanceOf(Cancelled));
      expect(await numberAt(40 * (index + 1))).toBe(index + 1);
    }
  });
});
