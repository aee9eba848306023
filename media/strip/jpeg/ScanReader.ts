import {Cursor} from '../../bytes/Cursor';
import type {JpegScan} from '../../core/imageOperations';
import {damaged} from '../../image/failures';
import type {Frame} from '../../image/jpeg/frame';
import type {Segment} from '../../image/jpeg/segments';
import {SLOT, USUAL_DEFINITIONS, type Definition} from './definitions';

const TABLE_BYTES = 16 + 256;
const UNSENT = -1;

/** Follows a picture's scan headers as a decoder does, and notes what it uses. */
export class ScanReader {
  readonly used = new Set<Definition>();
  /** Of each component, from its first scan on. */
  readonly quantTables: Definition[] = [];
  private readonly current = new Map<string, Definition>();
  /** For each component and coefficient, how many low bits are yet to come. */
  private readonly bitsToCome: Int8Array[];

  constructor(private readonly frame: Frame) {
    this.bitsToCome = frame.components.map(() =>
      new Int8Array(64).fill(UNSENT),
    );
    this.define(USUAL_DEFINITIONS);
  }

  get hasEveryComponent() {
    return this.bitsToCome.every(([dc]) => dc !== UNSENT);
  }

  get isComplete() {
    return this.bitsToCome.every(bits => bits.every(count => count === 0));
  }

  define(definitions: Definition[]) {
    definitions.forEach(definition =>
      this.current.set(definition.slot, definition),
    );
  }

  /** What the core needs to follow the scan, with its Huffman tables. */
  read({body, end}: Segment) {
    const cursor = new Cursor(body);
    const members = cursor.list(cursor.uint(1), () => cursor.bytes(2));
    const isProgressive = this.frame.process === 'Progressive';
    const selection = cursor.bytes(3);
    const [first, last, bits] = isProgressive ? selection : [0, 63, 0];
    const isRefinement = bits >> 4 > 0;
    const isFirstScan = this.used.size === 0;

    const indexes = members.map(([id]) => this.send(id, first, last, bits));
    if (
      indexes.length === 0 ||
      (first > 0 && indexes.length > 1) ||
      last > 63
    ) {
      throw damaged('JPEG');
    }
    const tables: Definition[] = [];
    const tableIndex = (slot: string) => {
      const table = this.use(slot);
      return tables.includes(table)
        ? tables.indexOf(table)
        : tables.push(table) - 1;
    };
    const blocks = members.flatMap(([, selectors], member) => {
      const {across, down} = this.frame.components[indexes[member]];
      return Array(members.length > 1 ? across * down : 1).fill({
        dc:
          first === 0 && !isRefinement
            ? tableIndex(SLOT.dc(selectors >> 4))
            : 0,
        ac: last > 0 ? tableIndex(SLOT.ac(selectors)) : 0,
      });
    });
    const bytes = new Uint8Array(Math.max(tables.length, 1) * TABLE_BYTES);
    tables.forEach((table, i) =>
      bytes.set(table.bytes.subarray(1), i * TABLE_BYTES),
    );

    const unitCount = this.unitCountOf(indexes);
    const interval =
      this.current.has(SLOT.restart) &&
      new Cursor(this.use(SLOT.restart).bytes).uint(2);
    const band = {
      first,
      last,
      component: indexes[0],
      isRefinement,
      isFirstScan,
    };
    const scan: JpegScan = {
      offset: end,
      unitCount,
      unitsBetweenRestarts: interval || unitCount,
      blocks,
      band: isProgressive ? band : undefined,
    };
    return {
      header: body.subarray(0, body.length - cursor.remaining),
      scan,
      tables: bytes,
    };
  }

  /** A scan that sends bits a second time would hide the first ones. */
  private send(id: number, first: number, last: number, bits: number) {
    const expected = bits >> 4 || UNSENT;
    const index = this.frame.components.findIndex(
      (component, i) =>
        component.id === id &&
        this.bitsToCome[i]
          .subarray(first, last + 1)
          .every(count => count === expected),
    );
    if (index < 0 || (expected !== UNSENT && (bits & 15) !== expected - 1)) {
      throw damaged('JPEG');
    }
    this.bitsToCome[index].fill(bits & 15, first, last + 1);
    this.quantTables[index] ??= this.use(
      SLOT.quant(this.frame.components[index].quantTable),
    );
    return index;
  }

  private use(slot: string) {
    const definition = this.current.get(slot);
    if (!definition) {
      throw damaged('JPEG');
    }
    this.used.add(definition);
    return definition;
  }

  /** A scan of one component goes block by block. */
  private unitCountOf(indexes: number[]) {
    const {width, height, unit, components} = this.frame;
    const {across, down} =
      indexes.length > 1 ? {across: 1, down: 1} : components[indexes[0]];
    return (
      Math.ceil((width * across) / unit.width) *
      Math.ceil((height * down) / unit.height)
    );
  }
}
