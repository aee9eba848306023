/** The records of PKWARE's APPNOTE, each with the length of its fixed part. */
export const LOCAL_HEADER = {signature: 0x04034b50, length: 30};
export const DIRECTORY_HEADER = {signature: 0x02014b50, length: 46};
export const END = {signature: 0x06054b50, length: 22};
export const ZIP64_END = {signature: 0x06064b50, length: 56};
export const ZIP64_LOCATOR = {signature: 0x07064b50, length: 20};

export const isRecordAt = (view: DataView, at: number, record: typeof END) =>
  at >= 0 &&
  at + record.length <= view.byteLength &&
  view.getUint32(at, true) === record.signature;

export const uint64At = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
