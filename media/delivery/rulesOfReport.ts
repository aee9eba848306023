import {programmeOf} from '../measure/programme';
import type {Report} from '../model/report';
import {roundTo} from '../numbers';
import type {SpecRule} from './DeliverySpec';
import {readingsOf} from './readings';
import {ruleField} from './ruleField';

/** What another export with the same settings would share, unlike its bitrate. */
const FORMAT_FIELDS = [
  'codec',
  'width',
  'height',
  'frameRate',
  'colorSpace',
  'hdrFormat',
  'profile',
  'bitDepth',
  'scanType',
  'channels',
  'sampleRate',
  'audioCodec',
  'container',
];

/** Rules that ask for files like this one. */
export const rulesOfReport = (report: Report) => {
  const delivery = {report, programme: programmeOf(report.info)};
  return FORMAT_FIELDS.flatMap((field): SpecRule[] => {
    const [{value}] = readingsOf(ruleField(field), delivery);
    const shown = typeof value === 'number' ? roundTo(value, 3) : value;
    return shown === undefined ? [] : [{field, op: 'eq', value: shown}];
  });
};
