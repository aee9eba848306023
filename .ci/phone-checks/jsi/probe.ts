import {withOpenFile} from '../../../media/core/Core';
import {pathOfUri, uriOfPath} from '../../../media/fileUri';
import {createCore} from '../../../modules/media-probe/createCore';
import {createMediaProbe} from '../../../modules/media-probe/createMediaProbe';
import type {Spec} from '../../../modules/media-probe/spec/NativeNitpickCore';
import {turboBinding} from '../../../modules/media-probe/turboBinding';

// From Host.cpp. The path is that of the clip which .ci/phone makes.
declare const nativeCore: Spec;
declare const path: string;
declare const openPath: (path: string) => number;
declare const finish: (problem: string) => void;

const binding = turboBinding(nativeCore);
const core = createCore(binding, async uri => openPath(pathOfUri(uri)));
const probe = createMediaProbe(core);
const clipUri = uriOfPath(path);

const expectSame = (actual: unknown, expected: unknown) => {
  const [found, wanted] = [actual, expected].map(value =>
    JSON.stringify(value),
  );
  if (found !== wanted) {
    throw new Error(`Expected ${wanted}, but found ${found}`);
  }
};

const probesTheClip = async () => {
  const info = await probe.probe('clip', clipUri);
  const [{codec, width, height, frameRate}, audio] = info.streams;
  expectSame(
    [info.durationMs, codec, width, height, frameRate, audio.codec],
    [2000, 'prores', 320, 180, 25, 'pcm_s16le'],
  );
  expectSame(info.tags.title, '日本語 🎬');
};

const passesPartOfABuffer = () => {
  const middle = Uint8Array.of(1, 2, 3, 4, 5).subarray(1, 4);
  return withOpenFile(core.openBytes(middle), async file => {
    expectSame([...(await file.read(0, 9))], [2, 3, 4]);
    expectSame([...(await file.read(9, 9))], []);
  });
};

const decodesAFrame = async () => {
  const {index, picture} = await probe.frameAt('clip', 1000);
  expectSame([index, picture.rgba.byteLength], [25, 320 * 180 * 4]);
};

/** Slowed to 40 seconds, the job is certain to be running at its first report. */
const cancelsAtFirstProgress = () =>
  withOpenFile(core.open(clipUri), async ({handle}) => {
    const graph = '[in0]realtime=speed=0.05';
    const graphs = [{streams: [0], graph, series: [], summaries: []}];
    const request = JSON.stringify({handle, streams: [0], graphs});
    binding.onProgress(jobId => binding.cancel(jobId));
    const {json} = await binding.call(2 ** 40, 'measure', request);
    expectSame(JSON.parse(json).error?.code, 'cancelled');
  });

const check = async () => {
  await probesTheClip();
  await decodesAFrame();
  await passesPartOfABuffer();
  await cancelsAtFirstProgress();
};

check().then(
  () => finish(''),
  error => finish(`${error}\n${error.stack}`),
);
