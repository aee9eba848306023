type PhraseValues = Record<string, string | number | Phrase>;

/**
 * Words that are not yet in any language. Screens translate them; the command
 * and exports print the English, so the engine's templates use only `{name}`.
 */
export class Phrase {
  constructor(
    readonly id: string,
    readonly template: string,
    readonly values: PhraseValues = {},
  ) {}

  toString(): string {
    return this.template.replace(/\{(\w+)\}/g, (_, name: string) =>
      String(this.values[name]),
    );
  }

  toJSON(): string {
    return this.toString();
  }
}

/** Our words, or text that is shown as it stands, such as a tag. */
export type Words = Phrase | string;

export type PhraseMaker = (values?: PhraseValues) => Phrase;

export const phrases = <Key extends string>(
  topic: string,
  templates: Record<Key, string>,
) => {
  const makers = {} as Record<Key, PhraseMaker>;
  for (const key in templates) {
    const id = `${topic}.${key}`;
    makers[key] = values => new Phrase(id, templates[key], values);
  }
  return makers;
};
