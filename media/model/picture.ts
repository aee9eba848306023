export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Ready to draw: 8-bit sRGB with straight alpha, rows packed from the top. */
export interface Picture extends Size {
  rgba: ArrayBuffer;
}
