import type {TagFacts} from '../core/probeOperations';

export type Tags = Record<string, string>;

/** What FFmpeg lists as tags, though nobody wrote it as one. */
const NOT_TAGS = /^(major_brand|minor_version|compatible_brands|vendor_id)$/;

/** The first of the named tags that is there, in any case and with any language. */
export const tagOf = (tags: Tags, ...names: string[]) => {
  const keys = Object.keys(tags);
  const plain = keys.map(key => key.toLowerCase().replace(/-[a-z]{3}$/, ''));
  const name = names.find(wanted => plain.includes(wanted));
  return name && tags[keys[plain.indexOf(name)]];
};

export const tagsOf = (
  facts: TagFacts,
  textOf: (value: TagFacts[number][1]) => string,
): Tags =>
  Object.fromEntries(
    facts
      .map(([name, value]) => [name, textOf(value).trim()])
      .filter(([name, text]) => text && !NOT_TAGS.test(name)),
  );
