import {fromHex} from '@exodus/bytes/hex.js';
import {Cursor} from '../../bytes/Cursor';
import {MARKER, type Segment} from '../../image/jpeg/segments';
import {sumOf} from '../../numbers';

/** A table or the restart interval. A later one for the same slot replaces it. */
export interface Definition {
  slot: string;
  bytes: Uint8Array;
}

/** The Huffman tables of T.81, annex K, which webcam frames leave out. */
const USUAL_TABLES = `
  0000010501010101010100000000000000000102030405060708090a0b10000201030302
  0403050504040000017d01020300041105122131410613516107227114328191a1082342
  b1c11552d1f02433627282090a161718191a25262728292a3435363738393a4344454647
  48494a535455565758595a636465666768696a737475767778797a838485868788898a92
  939495969798999aa2a3a4a5a6a7a8a9aab2b3b4b5b6b7b8b9bac2c3c4c5c6c7c8c9cad2
  d3d4d5d6d7d8d9dae1e2e3e4e5e6e7e8e9eaf1f2f3f4f5f6f7f8f9fa0100030101010101
  010101010000000000000102030405060708090a0b110002010204040304070504040001
  0277000102031104052131061241510761711322328108144291a1b1c109233352f01562
  72d10a162434e125f11718191a262728292a35363738393a434445464748494a53545556
  5758595a636465666768696a737475767778797a82838485868788898a92939495969798
  999aa2a3a4a5a6a7a8a9aab2b3b4b5b6b7b8b9bac2c3c4c5c6c7c8c9cad2d3d4d5d6d7d8
  d9dae2e3e4e5e6e7e8e9eaf2f3f4f5f6f7f8f9fa`;

export const SLOT = {
  restart: 'restart',
  quant: (table: number) => `quant ${table & 15}`,
  dc: (table: number) => `dc ${table & 15}`,
  ac: (table: number) => `ac ${table & 15}`,
};

export const definitionsIn = ({
  marker,
  body,
}: Pick<Segment, 'marker' | 'body'>) => {
  const cursor = new Cursor(body);
  const definitions: Definition[] = [];
  const add = (slot: string, length: number) =>
    definitions.push({slot, bytes: cursor.bytes(length)});
  if (marker === MARKER.restartInterval) {
    add(SLOT.restart, 2);
  }
  while (marker === MARKER.quantTables && cursor.remaining > 64) {
    const id = body[body.length - cursor.remaining];
    add(SLOT.quant(id), id >> 4 ? 129 : 65);
  }
  while (marker === MARKER.huffmanTables && cursor.remaining > 16) {
    const table = body.subarray(-cursor.remaining);
    const slot = table[0] >> 4 ? SLOT.ac(table[0]) : SLOT.dc(table[0]);
    add(slot, 17 + Math.min(sumOf([...table.subarray(1, 17)]), 256));
  }
  return definitions;
};

export const USUAL_DEFINITIONS = definitionsIn({
  marker: MARKER.huffmanTables,
  body: fromHex(USUAL_TABLES.replace(/\s/g, '')),
});
