import {withOpenFile, type OpenFile} from '../core/Core';
import {Cancelled, reasonOf} from '../failure';
import {measurementOf} from '../fields/measuredFields';
import {readReport} from '../inspect/readReport';
import type {JobOptions} from '../job';
import {measure} from '../measure/measure';
import {programmeOf} from '../measure/programme';
import type {Report} from '../model/report';
import type {CheckResult} from './CheckResult';
import type {Spec} from './DeliverySpec';
import {judge} from './judge';
import {messages} from './messages';

export interface CheckRequest {
  spec: Spec;
  item: {id: string; displayName: string; path?: string};
  /** The audio tracks of the programme, from 1. By default, the main one. */
  audioTracks?: number[];
}

export const measurementsFor = ({rules}: Spec) =>
  rules.flatMap(rule => measurementOf(rule.field) ?? []);

/**
 * Reads a file, measures what the spec needs, judges it and closes it. Trouble
 * with the file becomes a failing result; it rejects only when cancelled.
 */
export const checkFile = async (
  opening: Promise<OpenFile>,
  {spec, item: {id, ...named}, audioTracks}: CheckRequest,
  options?: JobOptions,
): Promise<{result: CheckResult; report: Report}> => {
  let report: Report = {item: named};
  const outcome = await withOpenFile(opening, async file => {
    report = {item: {...named, sizeBytes: file.sizeBytes}};
    const read = await readReport(file, {id, ...named}, options);
    report = {...read, item: {...read.item, ...named}};
    const programme = programmeOf(report.info, audioTracks);
    const measurements = measurementsFor(spec);
    if (report.info && measurements.length > 0) {
      const request = {measurements, audioTracks};
      report.measured = await measure(file, report.info, request, options);
    }
    return judge(spec.rules, {report, programme});
  }).catch(failure => {
    if (failure instanceof Cancelled) {
      throw failure;
    }
    const trouble = {
      error: report.item.kind ? messages.cannotCheck() : messages.cannotRead(),
      cause: reasonOf(failure),
    };
    report = {...report, ...trouble};
    return {verdict: 'fail' as const, ...trouble, lines: [], advice: []};
  });
  const result = {
    specId: spec.id,
    specName: spec.name,
    itemId: id,
    item: report.item,
    ranAt: new Date().toISOString(),
    ...outcome,
  };
  return {result, report};
};
