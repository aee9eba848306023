import {STREAM_GROUPS, type Field} from '../fields/Field';
import {measurementOf} from '../fields/measuredFields';
import {fieldByKey, FIELDS} from '../fields/table';
import {SOUND_MEASUREMENTS} from '../model/measured';
import type {Stream} from '../model/mediaInfo';
import {qualified} from './messages';

/** For a key that was validated when its spec was read. */
export const ruleField = (key: string) => {
  const field = fieldByKey(key);
  if (!field) {
    throw new Error(`The field table has no "${key}"`);
  }
  return field;
};

const STREAM_TYPES = Object.keys(STREAM_GROUPS) as Stream['type'][];

/** Nothing for a field of the whole file. */
export const streamTypeOf = (field: Field) => {
  const measurement = measurementOf(field.key);
  if (!measurement || measurement === 'errors') {
    return STREAM_TYPES.find(type => STREAM_GROUPS[type].includes(field.group));
  }
  return SOUND_MEASUREMENTS.includes(measurement) ? 'audio' : 'video';
};

const isOfMedia = (field: Field) =>
  /overview|measured/.test(field.group) || streamTypeOf(field) !== undefined;

const MEDIA_LABELS = FIELDS.filter(isOfMedia).map(({label}) => label.template);

/** Away from its tab, "Codec" has to say whose. */
export const ruleLabel = (field: Field) => {
  const {label, group} = field;
  const hasTwin =
    MEDIA_LABELS.indexOf(label.template) !==
    MEDIA_LABELS.lastIndexOf(label.template);
  return group !== 'overview' && (hasTwin || !isOfMedia(field))
    ? qualified[group]({label})
    : label;
};
