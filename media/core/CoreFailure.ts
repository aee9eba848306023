import {Failure} from '../failure';
import {messages} from './messages';

export type CoreFailureCode = keyof typeof messages;

/** A failure of the native core, or of the platform in reaching a file. */
export class CoreFailure extends Failure {
  constructor(
    readonly code: CoreFailureCode,
    readonly detail = '',
  ) {
    super(messages[code]({detail}));
  }
}
