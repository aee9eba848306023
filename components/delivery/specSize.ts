import type {Spec} from '../../media/delivery/DeliverySpec';
import {messages} from './messages';

/** 14 rules, 3 recommendations */
export const specSize = ({rules}: Spec) => {
  const advice = rules.filter(rule => rule.advice).length;
  return messages.size({rules: rules.length - advice, advice});
};
