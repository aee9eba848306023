/** A loupe over a waveform's staircase, with one step out of line. */
export const LOGO = {
  viewBox: '0 0 64 64',
  strokes: [
    {path: 'M28 6a22 22 0 1 0 0 44a22 22 0 1 0 0-44z', width: 5, color: 'ink'},
    {path: 'M43.5 43.5L58 58', width: 7, color: 'ink'},
    {path: 'M18.25 38v-6M24.75 38v-10M37.75 38v-16', width: 4.5, color: 'ink'},
    {path: 'M31.25 38v-23', width: 4.5, color: 'accent'},
  ],
} as const;
