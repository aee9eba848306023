import type {Notation} from '../../media/fields/Field';
import {amountText} from '../../media/fields/units';
import type {Still} from '../../store/stills';
import {messages} from './messages';

export const stillFacts = (still: Still, notation: Notation) =>
  messages.facts({
    width: notation.number(still.width),
    height: notation.number(still.height),
    bits: still.bitDepth > 8 ? 16 : 8,
    size: amountText(still.sizeBytes, 'bytes', notation),
  });
