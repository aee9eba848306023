import {spawnSync} from 'node:child_process';
import {join} from 'node:path';
import {BUILD_FOLDER} from '../../scripts/folders';

export const COMMAND = [process.execPath, join(BUILD_FOLDER, 'nitpick.js')];

export const nitpick = (args: string[], options: {cwd?: string} = {}) => {
  const {status, stdout, stderr} = spawnSync(
    COMMAND[0],
    [COMMAND[1], ...args],
    {...options, encoding: 'utf8', maxBuffer: Infinity},
  );
  return {status, stdout, stderr, json: () => JSON.parse(stdout)};
};
