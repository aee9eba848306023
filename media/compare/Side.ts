import type {Core} from '../core/Core';
import {Cancelled, Failure, reasonOf} from '../failure';
import {decodeImage} from '../image/decodeImage';
import type {Report} from '../model/report';
import type {Words} from '../phrase';
import type {FrameIndex} from '../picture/frameIndex';
import type {SeekOptions} from '../picture/FrameProbe';
import {openVideo, type VideoFrame} from '../picture/openVideo';
import type {ComparedFile, SideFacts} from './Comparison';
import {messages} from './messages';

type Shown = Pick<VideoFrame, 'reader'> & Partial<VideoFrame>;

/** A video, or a photo as a video of one frame that has no time. */
export interface Side {
  facts(): Promise<SideFacts>;
  exactIndex(): Promise<FrameIndex | undefined>;
  withFrame<Result>(
    timeMs: number,
    work: (shown: Shown) => Promise<Result>,
    options?: SeekOptions,
  ): Promise<Result>;
  close(): Promise<void>;
}

const unreadable = ({item}: Report, reason: Words) =>
  messages.unreadable({name: item.displayName, reason});

/** Why the files can't be compared, in words that name the one at fault. */
export const refusalOf = (...reports: Report[]) => {
  for (const report of reports) {
    const {kind, displayName: name} = report.item;
    if (report.error) {
      return unreadable(report, report.cause ?? '');
    }
    if (kind !== 'video' && kind !== 'image') {
      return messages.wrongKind({name});
    }
  }
  const [video, photo] = ['video', 'image'].map(
    kind => reports.find(({item}) => item.kind === kind)?.item.displayName,
  );
  return video && photo ? messages.mixedKinds({video, photo}) : undefined;
};

const openPhoto = (core: Core, uri: string): Side => {
  const opening = core.open(uri);
  const decoding = opening.then(file => decodeImage(file));
  // A failure is thrown to whoever asks; until then it must count as handled.
  decoding.catch(() => {});
  return {
    facts: async () => {
      const {shape, color} = await decoding;
      const {width, height, bitDepth} = shape;
      return {
        size: {width, height},
        displayAspect: width / height,
        bitDepth,
        color,
      };
    },
    exactIndex: async () => undefined,
    withFrame: async (_, work) => work({reader: await decoding}),
    close: () => opening.then(file => file.close()).catch(() => {}),
  };
};

export const openSide = (core: Core, {uri, report}: ComparedFile): Side => {
  const {info} = report;
  const side = info ? openVideo(core, uri, info) : openPhoto(core, uri);
  const nameFailure = (error: unknown) => {
    throw error instanceof Cancelled
      ? error
      : new Failure(unreadable(report, reasonOf(error)));
  };
  return {...side, facts: () => side.facts().catch(nameFailure)};
};
