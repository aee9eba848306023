import {countMarks, exportOfRows} from '../media/batch/batchRows';
import {messages} from '../media/batch/messages';
import {runBatch, type BatchRow} from '../media/batch/runBatch';
import type {Spec} from '../media/delivery/DeliverySpec';
import {findPreset} from '../media/delivery/presets';
import {parseSpec} from '../media/delivery/specFile';
import {Failure} from '../media/failure';
import type {JobOptions} from '../media/job';
import {FORMATS, type Format} from '../media/report/Writer';
import type {Thunk} from './createStore';
import {selectIsPro} from './entitlement';
import {selectSpecs} from './specs';

export interface AutomationRequest {
  files: readonly {uri: string; displayName: string}[];
  /** `json`, `csv` or `text`. By default, JSON. */
  format?: string | null;
  /** A saved spec's name, a preset, or a spec as JSON. Without it, reports. */
  spec?: string | null;
}

interface AutomationAnswer {
  text: string;
  fileName: string;
  mimeType: string;
  failed: number;
  unreadable: number;
}

const formatNamed = (name: string) => {
  const format = name.toLowerCase();
  if (!Object.keys(FORMATS).includes(format)) {
    throw new Failure(messages.unknownFormat({format: name}));
  }
  return format as Format;
};

const specNamed = (name: string, saved: Spec[]) => {
  if (name.startsWith('{')) {
    return parseSpec(name);
  }
  const [spec = findPreset(name), ...namesakes] = saved.filter(
    each => each.name.toLowerCase() === name.toLowerCase(),
  );
  if (!spec || namesakes.length > 0) {
    throw new Failure(messages[spec ? 'ambiguousSpec' : 'unknownSpec']({name}));
  }
  return spec;
};

/** What a Shortcuts action or an intent runs. It needs no screen. */
export const runAutomation =
  (
    request: AutomationRequest,
    options?: JobOptions,
  ): Thunk<Promise<AutomationAnswer>> =>
  async (_, getState, {core}) => {
    if (!selectIsPro(getState())) {
      throw new Failure(messages.needsPro());
    }
    if (request.files.length === 0) {
      throw new Failure(messages.noFiles());
    }
    const format = formatNamed(request.format?.trim() || 'json');
    const specName = request.spec?.trim();
    const spec = specName
      ? specNamed(specName, selectSpecs(getState()))
      : undefined;
    const files = request.files.map(({uri, displayName}, index) => ({
      id: String(index + 1),
      displayName,
      open: () => core.open(uri),
    }));

    const rows: BatchRow[] = [];
    await runBatch(files, spec, row => rows.push(row), options);
    const {stem, write} = exportOfRows(rows);
    const {extension, mimeType} = FORMATS[format];
    const {fail: failed, error: unreadable} = countMarks(rows);
    return {
      text: write(format),
      fileName: `${stem}.${extension}`,
      mimeType,
      failed,
      unreadable,
    };
  };
