import {viewOf} from '../../bytes/bytes';
import type {OpenFile} from '../../core/Core';
import {damaged} from '../failures';
import type {ImageStructure} from '../ImageStructure';
import {untiledLayer} from '../layers';
import {
  APPLICATION,
  payloadOf,
  readBlocks,
  readRaw,
  type GifBlock,
} from './blocks';

const MAX_WALKED_BYTES = 128 * 1024 * 1024;
/** XMP stands unframed, before a ramp that leads sub-block readers to its end. */
const XMP_RAMP_BYTES = 258;

const isFirstTransparent = async (file: OpenFile, blocks: GifBlock[]) => {
  const first = blocks.find(({kind}) => kind === 'control' || kind === 'frame');
  return first?.kind === 'control' && !!((await readRaw(file, first))[1] & 1);
};

export const readGif = async (file: OpenFile): Promise<ImageStructure> => {
  const {screen, blocks, isWhole} = await readBlocks(file, MAX_WALKED_BYTES);
  const ofKind = (kind: string) => blocks.filter(block => block.kind === kind);
  const rawOfKind = (kind: string) =>
    Promise.all(ofKind(kind).map(block => readRaw(file, block)));
  const frames = ofKind('frame');
  if (frames.length === 0) {
    throw damaged('GIF');
  }
  const {offset, length} = frames[0].subBlocks;
  const [width, height] = [6, 8].map(at => viewOf(screen).getUint16(at, true));
  return {
    traits: {
      format: 'GIF',
      width,
      height,
      compression: 'LZW',
      colorModel: 'indexed',
      // Later frames use transparency to leave earlier pixels standing.
      hasAlpha: await isFirstTransparent(file, blocks),
      frameCount: isWhole && frames.length > 1 ? frames.length : undefined,
      hasContentCredentials: ofKind(APPLICATION.credentials).length > 0,
    },
    icc: (await rawOfKind(APPLICATION.icc)).map(payloadOf)[0],
    xmp: (await rawOfKind(APPLICATION.xmp)).map(raw =>
      raw.subarray(0, -XMP_RAMP_BYTES),
    ),
    comments: (await rawOfKind('comment')).map(raw => [
      'Comment',
      payloadOf(raw),
    ]),
    hasUnreadMetadata: !isWhole,
    layers: async () => [
      untiledLayer('gif', {width, height}, [
        {offset: 0, length: offset + length},
      ]),
    ],
  };
};
