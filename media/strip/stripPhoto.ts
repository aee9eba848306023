import {withOpenFile, type Core} from '../core/Core';
import type {JobOptions} from '../job';
import type {Treatment} from './Findings';
import {scanMeasurer} from './jpeg/scanMeasurer';
import {proveClean} from './proof';
import {survey, type Contents} from './survey';

export interface StripResult {
  before: Contents;
  after: Contents;
  treatment: Treatment;
}

/** Where the copy goes: a new file that nobody sees until it is proved clean. */
interface Draft {
  uri: string;
  /** Deletes it, written or not. */
  discard(): Promise<void>;
}

/** Writes a clean copy and proves it. If it rejects, the draft is gone. */
export const stripPhoto = async (
  core: Core,
  uri: string,
  draft: Draft,
  options: JobOptions = {},
): Promise<StripResult> => {
  try {
    return await withOpenFile(core.open(uri), async source => {
      const job = {...options, measureScan: scanMeasurer(source)};
      const {contents: before, parts, treatment} = await survey(source, job);
      await core.write(draft.uri, parts, {signal: options.signal, source});
      const after = await withOpenFile(core.open(draft.uri), copy =>
        proveClean(copy, before.image, job),
      );
      return {before, after, treatment};
    });
  } catch (error) {
    await draft.discard();
    throw error;
  }
};
