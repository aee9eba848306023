/** What parsers read: a file of any size, a range at a time. */
export interface ByteSource {
  readonly sizeBytes: number;
  /** Gives fewer bytes than asked for only at the end of the source. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export const sourceOfBytes = (bytes: Uint8Array): ByteSource => ({
  sizeBytes: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});
