import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startDevServer} from '../../../dev/server/startDevServer';
import {BUILD_FOLDER} from '../../../scripts/folders';

const dataFolder = mkdtempSync(join(tmpdir(), 'nitpick-test-'));
const folders = ['fixtures', 'scratch'].map(name => join(BUILD_FOLDER, name));
folders.forEach(folder => mkdirSync(folder, {recursive: true}));

// However its parent ends, this process ends with it.
process.on('disconnect', () => process.exit());
process.on('SIGINT', () => process.exit());
process.on('exit', () => rmSync(dataFolder, {recursive: true, force: true}));

startDevServer({port: 0, dataFolder, folders, reloadsOnEdit: false}).then(
  address => process.send?.(address),
);
