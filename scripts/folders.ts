import {join, resolve} from 'node:path';

export const ROOT_FOLDER = resolve(__dirname, '..');
export const BUILD_FOLDER = join(ROOT_FOLDER, 'build');
