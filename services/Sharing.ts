/** A file made with `AppFiles`. It leaves under the name that it has there. */
export interface OutgoingFile {
  uri: string;
  mimeType: string;
}

export interface Sharing {
  share(files: OutgoingFile[]): Promise<'done' | 'cancelled'>;
  saveToFiles(files: OutgoingFile[]): Promise<'done' | 'cancelled'>;
  /** Asks for add-only access. */
  saveToPhotos(files: OutgoingFile[]): Promise<'done' | 'denied'>;
}
