export interface ExportOperations {
  /**
   * Answers with one buffer: the track's header, then each event's text, each
   * ended by U+001E. Texts are as stored or, with `asAss`, decoded to ASS events.
   */
  subtitleEvents: {
    params: {streamIndex: number; asAss: boolean};
    result: {events: {startMs: number; endMs: number; settings?: string}[]};
  };
}
