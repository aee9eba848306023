import {withOpenFile} from '../media/core/Core';
import {Cancelled, Failure} from '../media/failure';
import {readReport, reportOfInfo} from '../media/inspect/readReport';
import type {JobOptions} from '../media/job';
import type {MediaItem} from '../media/model/item';
import type {Report} from '../media/model/report';
import type {Services} from '../services/Services';
import type {Thunk} from './createStore';
import {messages} from './messages';
import {itemScanned, selectItem} from './recents';

const probeItem = async (
  {probe}: Services,
  {id, displayName, localUri, sizeBytes}: MediaItem,
  options: JobOptions,
) => {
  const info = await probe.probe(id, localUri, options);
  if (info.itemId !== id) {
    throw new Cancelled();
  }
  return reportOfInfo({displayName, sizeBytes}, info);
};

/** Reads a recent file as it is now, and brings its row up to date. */
export const readItem =
  (
    id: string,
    options: JobOptions = {},
  ): Thunk<Promise<{report: Report; uri: string}>> =>
  async (dispatch, getState, services) => {
    const item = selectItem(getState(), id);
    if (!item) {
      throw new Failure(messages.removedItem());
    }
    const uri = await services.files.reach(item);
    const {isAudioOrVideo, ...stamp} = await services.probe.identify(uri);
    const updateRow = (report?: Report) =>
      dispatch(
        itemScanned({
          ...stamp,
          id,
          kind: report?.item.kind,
          durationMs: report?.info?.durationMs,
        }),
      );
    try {
      const report = isAudioOrVideo
        ? await probeItem(services, {...item, ...stamp, localUri: uri}, options)
        : await withOpenFile(services.core.open(uri), file =>
            readReport(file, item, options),
          );
      updateRow(report);
      return {report, uri};
    } catch (error) {
      if (!(error instanceof Cancelled)) {
        updateRow();
      }
      throw error;
    }
  };
