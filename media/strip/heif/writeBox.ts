import {bytesOfCode, joinBytes, lengthOf} from '../../bytes/bytes';
import {bigEndian} from '../../bytes/Cursor';

export const boxHeader = (type: string, bodyBytes: number) =>
  joinBytes([bigEndian(4, 8 + bodyBytes), bytesOfCode(type)]);

export const box = (type: string, contents: Uint8Array[]) =>
  joinBytes([boxHeader(type, lengthOf(contents)), ...contents]);

export const fullBox = (
  type: string,
  contents: Uint8Array[],
  version = 0,
  flags = 0,
) => box(type, [Uint8Array.of(version, 0, 0, flags), ...contents]);

/** With no name, which is where writers sign their work. */
export const handlerBox = (handler: string) =>
  fullBox('hdlr', [
    new Uint8Array(4),
    bytesOfCode(handler),
    new Uint8Array(13),
  ]);
