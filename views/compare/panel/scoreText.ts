import type {Notation} from '../../../media/fields/Field';
import {messages} from '../messages';

export const psnrText = (psnr: number, notation: Notation, decimals = 2) =>
  psnr === Infinity
    ? messages.identical()
    : messages.decibels({value: notation.number(psnr, decimals)});
