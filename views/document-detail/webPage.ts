/** Beside the surface's own ban on scripts, this forbids every request. */
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

export const escapeHtml = (text: string) =>
  text.replace(/[&<"]/g, character => `&#${character.charCodeAt(0)};`);

/** A whole document for a `WebSurface`. */
export const webPage = (style: string, body: string) => `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width,initial-scale=1">
<style>html {-webkit-text-size-adjust: 100%} body {margin: 0} ${style}</style>
${body}`;
