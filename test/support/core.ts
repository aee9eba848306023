import {loadBinding} from '../../desktop/addon';
import {openDescriptor} from '../../desktop/openDescriptor';
import {withOpenFile, type OpenFile} from '../../media/core/Core';
import {uriOfPath} from '../../media/fileUri';
import {createCore} from '../../modules/media-probe/createCore';
import {BUILD_FOLDER} from '../../scripts/folders';

export const core = createCore(loadBinding(BUILD_FOLDER), openDescriptor);

export const withPath = <Result>(
  path: string,
  work: (file: OpenFile) => Promise<Result>,
) => withOpenFile(core.open(uriOfPath(path)), work);
