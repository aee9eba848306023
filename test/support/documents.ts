import fc from 'fast-check';
import {withOpenFile} from '../../media/core/Core';
import {documentReaders} from '../../media/documents/documentReaders';
import {Failure} from '../../media/failure';
import {HEAD_BYTES, type ReportParts} from '../../media/inspect/KindReader';
import {core} from './core';
import {damagedCopiesOf, FUZZ} from './damage';

type Content = string | Uint8Array;

export const bytesOf = (content: Content, encoding?: BufferEncoding) =>
  new Uint8Array(
    typeof content === 'string' ? Buffer.from(content, encoding) : content,
  );

/** Gives nothing for content that no document reader takes. */
export const readDocument = async (content: Content) => {
  const bytes = bytesOf(content);
  const head = bytes.subarray(0, HEAD_BYTES);
  const reader = documentReaders.find(({recognises}) => recognises(head));
  return (
    reader &&
    withOpenFile(core.openBytes(bytes), file =>
      reader.read(file, {itemId: 'item', head}),
    )
  );
};

/** Each damaged copy is refused with a reason, or read so that `check` holds. */
export const checkDamagedCopies = (
  good: Content,
  check: (parts: ReportParts, bytes: Uint8Array) => unknown,
) =>
  fc.assert(
    fc.asyncProperty(damagedCopiesOf(bytesOf(good)), async bytes => {
      try {
        const parts = await readDocument(bytes);
        await (parts && check(parts, bytes));
      } catch (error) {
        if (!(error instanceof Failure)) {
          throw error;
        }
      }
    }),
    FUZZ,
  );
