import type {CompareOperations} from './compareOperations';
import type {ExportOperations} from './exportOperations';
import type {FileOperations} from './fileOperations';
import type {ImageOperations} from './imageOperations';
import type {MeasureOperations} from './measureOperations';
import type {PictureOperations} from './pictureOperations';
import type {ProbeOperations} from './probeOperations';

/** Each operation of the native core, with its `params` and its `result`. */
export type Operations = FileOperations &
  ProbeOperations &
  PictureOperations &
  ImageOperations &
  MeasureOperations &
  CompareOperations &
  ExportOperations;
