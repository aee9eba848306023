import type {OpenFile} from '../core/Core';
import {measurementOf} from '../fields/measuredFields';
import {inspectFile} from '../inspect/readReport';
import type {JobOptions} from '../job';
import {programmeOf} from '../measure/programme';
import type {Report} from '../model/report';
import type {CheckResult} from './CheckResult';
import type {Spec} from './DeliverySpec';
import {judge} from './judge';
import {restsOnSample} from './settleSamples';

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
  {spec, item, audioTracks}: CheckRequest,
  options?: JobOptions,
): Promise<{result: CheckResult; report: Report}> => {
  let outcome: ReturnType<typeof judge> | undefined;
  const extend = async (file: OpenFile, read: Report) => {
    const programme = programmeOf(read.info, audioTracks);
    const report = {...read};
    const measurements = measurementsFor(spec);
    if (restsOnSample(spec.rules, read.info)) {
      measurements.push('packets');
    }
    if (read.info && measurements.length > 0) {
      const {measure} = await import('../measure/measure');
      const request = {measurements, audioTracks};
      report.measured = await measure(file, read.info, request, options);
    }
    outcome = judge(spec.rules, {report, programme});
    return report;
  };
  const report = await inspectFile(opening, item, {
    signal: options?.signal,
    extend,
  });
  const {error, cause} = report;
  const result: CheckResult = {
    specId: spec.id,
    specName: spec.name,
    itemId: item.id,
    item: {...report.item, path: item.path},
    ranAt: new Date().toISOString(),
    ...(outcome ?? {verdict: 'fail', error, cause, lines: [], advice: []}),
  };
  return {result, report};
};
