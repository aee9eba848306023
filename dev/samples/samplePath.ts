import {join} from 'node:path';
import {BUILD_FOLDER} from '../../scripts/folders';

export const SAMPLES_FOLDER = join(BUILD_FOLDER, 'samples');

export const samplePath = async (name: string) => join(SAMPLES_FOLDER, name);
