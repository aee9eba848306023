import type {OpenFile} from '../core/Core';
import type {JobOptions} from '../job';
import type {Attachment} from '../model/mediaInfo';

/** The bytes of an attached file or a cover, exactly as they are stored. */
export const readAttachment = async (
  file: OpenFile,
  {streamIndex}: Attachment,
  options?: JobOptions,
) => {
  const {buffers} = await file.run('attachment', {streamIndex}, options);
  return new Uint8Array(buffers[0]);
};
