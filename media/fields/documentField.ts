import type {DocumentParts, EncodingFacts} from '../model/documents';
import type {Phrase, Words} from '../phrase';
import {messages} from './documentMessages';
import type {Field, FieldValue, Notation} from './Field';

/** The value of a field that is known to be empty, which is not unknown. */
export const NONE = 'none';

type PartOf<Group extends keyof DocumentParts> = Required<DocumentParts>[Group];

interface Entry<Part> extends Pick<Field, 'unit' | 'format'> {
  label: Phrase;
  /** Text, unless it says otherwise. */
  type?: Field['type'];
  read(part: Part): FieldValue | undefined;
  note?(part: Part, notation: Notation): Words | undefined;
}

/** The fields, by key, that are read from one part of a report. All are free. */
export const fieldsOfPart = <Group extends keyof DocumentParts>(
  group: Group,
  entries: Record<string, Entry<PartOf<Group>>>,
) =>
  Object.entries(entries).map(([key, {read, note, ...rest}]): Field => {
    const partOf = (parts: DocumentParts) =>
      parts[group] as PartOf<Group> | undefined;
    return {
      key,
      group,
      type: 'text',
      pro: false,
      ...rest,
      read: ({report}) => {
        const part = partOf(report);
        return part && read(part);
      },
      note: ({report}, notation) => {
        const part = partOf(report);
        return part && note?.(part, notation);
      },
    };
  });

export const encodingName = (encoding: string) =>
  encoding
    .toUpperCase()
    .replace(
      /^(W|S|B|M)(INDOWS|HIFT|IG|ACINTOSH)/,
      (_, initial: string, rest: string) => initial + rest.toLowerCase(),
    );

export const encodingEntry = <Part>(
  factsOf: (part: Part) => EncodingFacts | undefined,
  label = messages.encoding(),
): Entry<Part> => ({
  label,
  read: part => factsOf(part)?.encoding,
  format: value => encodingName(String(value)),
  note: part => {
    const source = factsOf(part)?.encodingSource ?? 'verified';
    return source === 'verified' ? undefined : messages[source]();
  },
});
