import type {OnLoadData, VideoRef} from 'react-native-video';

export interface KeyPress {
  /** Named as on the web, letters in lower case: ` `, `ArrowLeft`, `j`. */
  key: string;
  shift: boolean;
}

export interface Device {
  readonly isTablet: boolean;
  /** A BCP 47 tag, which decides how numbers and dates are shown. */
  readonly locale: string;
  readonly appVersion: string;
  copyText(text: string): void;
  /**
   * Whether a system player that is ready has found no sound it can decode.
   * Absent where the platform doesn't tell.
   */
  playsNoSound?(player: VideoRef, loaded: OnLoadData): boolean;
  /** Keys that no control has used. The listener says whether it took one. */
  onKey(listener: (press: KeyPress) => boolean): () => void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
