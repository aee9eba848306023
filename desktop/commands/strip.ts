import {UsageError, type Command} from '../Command';

export const command: Command = {
  usage: '',
  summary: 'Not built yet.',
  run: () => Promise.reject(new UsageError('This command is not built yet.')),
};
