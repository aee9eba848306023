import {messages} from './messages';

export const RULE_SECTIONS = [
  {title: messages.requirements(), isAdvice: false},
  {title: messages.recommendations(), isAdvice: true},
];
