import type {TagFacts} from '../core/probeOperations';

export type Tags = Record<string, string>;

/** What FFmpeg lists as tags, though nobody wrote it as one. */
const NOT_TAGS = /^(major_brand|minor_version|compatible_brands|vendor_id)$/;

const LANGUAGE = /-[a-z]{3}$/;

const isNamed = (key: string, name: string) =>
  (key.length === name.length || key[name.length] === '-') &&
  key.toLowerCase().replace(LANGUAGE, '') === name;

/** The first of the named tags that is there, in any case and with any language. */
export const tagOf = (tags: Tags, ...names: string[]) => {
  const keys = Object.keys(tags);
  for (const name of names) {
    const key = keys.find(each => isNamed(each, name));
    if (key) {
      return tags[key];
    }
  }
  return undefined;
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
