/** What is really in the file, found by decoding it. */
export interface Measured {
  loudnessLufs?: number;
  truePeakDbtp?: number;
  maxCLL?: number;
  maxFALL?: number;
}
