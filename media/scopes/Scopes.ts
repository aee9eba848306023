import type {CodeScale} from '../color/levels';
import type {Picture} from '../model/picture';

export const SCOPE_KINDS = ['waveform', 'vectorscope', 'histogram'] as const;

export type ScopeKind = (typeof SCOPE_KINDS)[number];

export interface ScopeOptions {
  /** The traces to draw: all three, unless told. */
  kinds?: readonly ScopeKind[];
  /** `rgb` makes the waveform a parade, and the histogram three in one. */
  channels?: 'luma' | 'rgb';
  /** From 0 to 1, and 0.5 unless told. */
  intensity?: number;
}

export interface LumaLevel {
  code: number;
  /** 0 at black and 100 at white. */
  percent: number;
  /** The light of a grey with this luma, for PQ and HLG only. */
  nits?: number;
}

/** Exact, from every pixel. Each percentage is a share of the pixels. */
export interface ScopeSummary {
  minLuma: LumaLevel;
  maxLuma: LumaLevel;
  averageLuma: LumaLevel;
  /** At or beyond black or white: the sum of the next two. */
  clippedPercent: number;
  clippedBlackPercent: number;
  clippedWhitePercent: number;
  /** Beyond them, which only limited range allows. */
  belowLegalPercent: number;
  aboveLegalPercent: number;
}

export interface Scopes {
  /**
   * Transparent where there is no trace. Stretch one over its plot, where
   * graticules.ts places the marks. A parade is red, green and blue in thirds.
   */
  traces: Partial<Record<ScopeKind, Picture>>;
  scale: CodeScale;
  summary: ScopeSummary;
}
