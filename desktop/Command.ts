import type {Core} from '../media/core/Core';

/** When several apply, the highest is the exit status. */
export const EXIT = {fine: 0, checkFailed: 1, trouble: 2} as const;

/** Is printed with the command's usage line. */
export class UsageError extends Error {}

export interface Command {
  /** What follows the command's name. */
  usage: string;
  summary: string;
  /** Gives the exit status. */
  run(args: string[], core: Core): Promise<number>;
}
