import {streamTypeOf} from '../../media/delivery/ruleField';
import type {Field} from '../../media/fields/Field';

export const SECTIONS = ['video', 'audio', 'file', 'measured'] as const;

export type RuleTopic = (typeof SECTIONS)[number];

export const sectionOf = (field: Field): RuleTopic => {
  const type = streamTypeOf(field);
  if (field.group === 'measured') {
    return 'measured';
  }
  return type === 'video' || type === 'audio' ? type : 'file';
};
