/** What a picture needs to look the same. */
export type NeededKind =
  | 'pixels'
  | 'profile'
  | 'colorTags'
  | 'transparency'
  | 'animation'
  | 'pages'
  | 'gainMap'
  | 'rotation'
  | 'density';

/** Everything else. The kinds only name it: nothing is kept for lack of one. */
export type SurplusKind =
  | 'exif'
  | 'xmp'
  | 'iptc'
  | 'comments'
  | 'timestamp'
  | 'thumbnail'
  | 'extraPicture'
  | 'pictureIndex'
  | 'gainMap'
  | 'video'
  | 'credentials'
  | 'profileDetails'
  | 'encoderNotes'
  | 'hiddenPixels'
  | 'unknown'
  | 'unused'
  | 'trailer';

export interface Surplus {
  kind: SurplusKind;
  /** The file's own name for an unknown part. */
  name?: string;
  sizeBytes: number;
}

/** What is done to the pixels, from the mildest on. */
const TREATMENTS = ['copied', 'repacked', 'turned', 'recompressed'] as const;

export type Treatment = (typeof TREATMENTS)[number];

/** What going through a file part by part has come upon. */
export class Findings {
  readonly needed = new Set<NeededKind>(['pixels']);
  treatment: Treatment = 'copied';
  private readonly surplusByName = new Map<string, Surplus>();

  get surplus() {
    return [...this.surplusByName.values()];
  }

  /** A part of no known kind is listed under the name that the file gives it. */
  drop(known: SurplusKind | undefined, sizeBytes: number, ownName = '') {
    const kind = known ?? 'unknown';
    const name = known ? undefined : ownName.replace(/[^ -~]/g, '?').trim();
    const key = `${kind} ${name}`;
    const before = this.surplusByName.get(key)?.sizeBytes ?? 0;
    if (sizeBytes > 0) {
      this.surplusByName.set(key, {kind, name, sizeBytes: before + sizeBytes});
    }
  }

  /** Takes a count of spare bytes from `measurePackedStreams`. */
  dropSpare(count: number) {
    this.drop(count < 0 ? 'hiddenPixels' : 'unused', Math.abs(count));
  }

  treat(treatment: Treatment) {
    if (TREATMENTS.indexOf(treatment) > TREATMENTS.indexOf(this.treatment)) {
      this.treatment = treatment;
    }
  }
}
