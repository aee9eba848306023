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
  const info = await createMediaProbe(core).probe('clip', clipUri);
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

const check = async () => {
  await probesTheClip();
  await passesPartOfABuffer();
};

check().then(
  () => finish(''),
  error => finish(`${error}\n${error.stack}`),
);
