/** Keeps a name or a tag to one line that can't steer a terminal. */
export const printable = (text: string) =>
  text.replace(/[\r\n\t]+/g, ' ').replace(/\p{Cc}/gu, '\ufffd');
