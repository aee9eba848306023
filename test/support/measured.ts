import {readReport} from '../../media/inspect/readReport';
import type {JobOptions} from '../../media/job';
import {measure, type MeasureRequest} from '../../media/measure/measure';
import {withPath} from './core';

export const measuredOf = (
  path: string,
  request?: MeasureRequest,
  options?: JobOptions,
) =>
  withPath(path, async file => {
    const {info} = await readReport(file, {id: 'item', displayName: path});
    return measure(file, info!, request, options);
  });
