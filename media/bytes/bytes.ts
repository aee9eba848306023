export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** A short signature or four-character code, one character a byte. */
export const codeAt = (bytes: Uint8Array, offset: number, length = 4) => {
  const end = Math.min(offset + length, bytes.length);
  let code = '';
  for (let at = Math.max(offset, 0); at < end; at++) {
    code += String.fromCharCode(bytes[at]);
  }
  return code;
};

export const indexOfCode = (bytes: Uint8Array, code: string, from: number) => {
  const [first, second] = [code.charCodeAt(0), code.charCodeAt(1)];
  let at = bytes.indexOf(first, from);
  while (
    at >= 0 &&
    (bytes[at + 1] !== second || codeAt(bytes, at, code.length) !== code)
  ) {
    at = bytes.indexOf(first, at + 1);
  }
  return at;
};

export const bytesOfCode = (code: string) =>
  Uint8Array.from(code, character => character.charCodeAt(0));

export const lengthOf = (parts: readonly {length: number}[]) =>
  parts.reduce((sum, part) => sum + part.length, 0);

export const joinBytes = (pieces: readonly Uint8Array[]) => {
  const joined = new Uint8Array(lengthOf(pieces));
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
};
