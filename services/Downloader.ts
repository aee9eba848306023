export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number, totalBytes?: number): void;
}

export interface Download {
  localUri: string;
  displayName: string;
  /** The address without user name, password or query, which may hold secrets. */
  sourceUrl: string;
}

export interface Downloader {
  /** Streams to the cache. A `Failure` or `Cancelled` leaves no file. */
  download(url: string, options: DownloadOptions): Promise<Download>;
}
