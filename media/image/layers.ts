import {joinBytes} from '../bytes/bytes';
import type {FilePart} from '../core/Core';
import type {Layer, Piece} from '../core/imageOperations';
import type {Size} from '../model/picture';

export const untiledLayer = (
  codec: Layer<FilePart>['codec'],
  {width, height}: Size,
  data: FilePart[],
  pixelFormat?: string,
): Layer<FilePart> => ({
  codec,
  pixelFormat,
  width,
  height,
  tiles: [{x: 0, y: 0, width, height, setup: [], data}],
});

/** Moves the layers' own bytes into one block, as the core takes them. */
export const packLayers = (layers: Layer<FilePart>[]) => {
  const blocks: Uint8Array[] = [];
  let end = 0;
  const pieceOf = (part: FilePart): Piece => {
    if (!ArrayBuffer.isView(part)) {
      return {offset: part.offset, length: part.length};
    }
    blocks.push(part);
    end += part.length;
    return {offset: end - part.length, length: part.length, isInCall: true};
  };
  return {
    layers: layers.map(layer => ({
      ...layer,
      tiles: layer.tiles.map(tile => ({
        ...tile,
        setup: tile.setup.map(pieceOf),
        data: tile.data.map(pieceOf),
      })),
    })),
    bytes: joinBytes(blocks),
  };
};
