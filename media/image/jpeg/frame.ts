import {Cursor} from '../../bytes/Cursor';
import type {FilePart} from '../../core/Core';
import type {Size} from '../../model/picture';
import {damaged} from '../failures';
import {untiledLayer} from '../layers';
import {MARKER, type Segment} from './segments';

export interface Component {
  id: number;
  /** The number of its blocks across and down a coded unit. */
  across: number;
  down: number;
  quantTable: number;
}

export interface Frame extends Size {
  process: string;
  bitDepth: number;
  components: Component[];
  /** The pixels that one coded unit covers. */
  unit: Size;
}

const PROCESSES = ['Baseline', 'Extended', 'Progressive', 'Lossless'];

const processOf = (marker: number) =>
  PROCESSES[marker - 0xc0] ?? (marker & 4 ? 'Hierarchical' : 'Arithmetic');

export const isFrameHeader = ({marker}: Segment) =>
  marker >> 4 === 0xc && ![MARKER.huffmanTables, 0xc8, 0xcc].includes(marker);

export const frameOf = (segments: Segment[]): Frame => {
  const header = segments.find(isFrameHeader);
  if (!header) {
    throw damaged('JPEG');
  }
  const cursor = new Cursor(header.body);
  const [bitDepth, height, width] = [1, 2, 2].map(size => cursor.uint(size));
  const components = cursor.list(cursor.uint(1), () => {
    const [id, sampling, quantTable] = cursor.bytes(3);
    return {id, across: sampling >> 4, down: sampling & 15, quantTable};
  });
  if (components.length === 0 || components.some(c => !c.across || !c.down)) {
    throw damaged('JPEG');
  }
  if (components.length === 1) {
    // A lone component is coded block by block, whatever it declares.
    components[0] = {...components[0], across: 1, down: 1};
  }
  const unit = {
    width: 8 * Math.max(...components.map(({across}) => across)),
    height: 8 * Math.max(...components.map(({down}) => down)),
  };
  const process = processOf(header.marker);
  return {process, bitDepth, width, height, components, unit};
};

export const chromaOf = ({components: [luma, blue, red]}: Frame) => {
  if (!red || blue.across !== red.across || blue.down !== red.down) {
    return undefined;
  }
  const across = (4 * blue.across) / luma.across;
  const rows = luma.down / blue.down;
  return [1, 2, 4].includes(across) && [1, 2].includes(rows)
    ? `4:${across}:${rows === 1 ? across : 0}`
    : undefined;
};

export const pixelFormatOf = (componentCount: number) =>
  componentCount === 1 ? 'gray' : componentCount === 4 ? 'rgba' : 'rgb24';

export const jpegLayer = (frame: Frame, jpeg: FilePart[]) =>
  untiledLayer('jpeg', frame, jpeg, pixelFormatOf(frame.components.length));
