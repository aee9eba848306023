/** Space, a declaration, a comment or a document type. */
const PROLOG_PART =
  /\s+|<\?[^]*?\?>|<!--[^]*?-->|<!DOCTYPE[^[>]*(?:\[[^]*?\]\s*)?>/y;

/** Finds the root element without parsing, so the text may be cut short. */
export const xmlRootOf = (text: string) => {
  let offset = 0;
  PROLOG_PART.lastIndex = 0;
  while (PROLOG_PART.test(text)) {
    offset = PROLOG_PART.lastIndex;
  }
  const found = /^<((?:[\w.-]+:)?([\w.-]+))[\s/>]/.exec(
    text.slice(offset, offset + 200),
  );
  return found ? {offset, name: found[1], localName: found[2]} : undefined;
};
