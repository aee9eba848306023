import type {MediaInfo, Stream} from '../model/mediaInfo';
import type {Words} from '../phrase';
import type {Field, FieldGroup, FieldValue, Notation, Subject} from './Field';
import {labels, messages, valueNames} from './messages';

type Name = keyof typeof labels;

/** With a unit it is a number, and with no `read` it is the part's key of its name. */
interface Entry<Part> extends Partial<
  Pick<Field, 'key' | 'type' | 'unit' | 'pro' | 'format' | 'isListed'>
> {
  read?(part: Part): FieldValue | undefined;
  note?(part: Part, notation: Notation): Words | undefined;
  assumed?(part: Part): FieldValue | undefined;
}

export type Entries<Part> = Partial<Record<Name, Entry<Part>>>;

const fieldsOfPart =
  <Part extends Stream | MediaInfo>(
    partOf: (subject: Subject) => Part | undefined,
    pro: boolean,
  ) =>
  (group: FieldGroup, entries: Entries<Part>) =>
    Object.entries(entries).map(
      ([name, {read, note, assumed, ...rest}]): Field => {
        const within =
          <Result>(get?: (part: Part) => Result) =>
          (subject: Subject) => {
            const part = partOf(subject);
            return part && get?.(part);
          };
        const isSampled = within(part =>
          part.sampled?.some(key => key === name),
        );
        return {
          key: name,
          group,
          label: labels[name as Name](),
          type: rest.unit ? 'number' : 'text',
          pro,
          ...rest,
          read: within(
            read ??
              (part => part[name as keyof Part] as FieldValue | undefined),
          ),
          assumed: within(assumed),
          note: (subject, notation) =>
            isSampled(subject)
              ? messages.sampled()
              : within(part => note?.(part, notation))(subject),
        };
      },
    );

/** Free, unless an entry says otherwise. */
export const infoFields = fieldsOfPart(({report}) => report.info, false);

/** Pro, unless an entry says otherwise. */
export const streamFields = fieldsOfPart(({stream}) => stream, true);

/** Keys are unique in the table, so `codec` of an audio stream is `audioCodec`. */
export const prefixed = (
  prefix: string,
  entries: Entries<Stream>,
): Entries<Stream> =>
  Object.fromEntries(
    Object.entries(entries).map(([name, entry]) => [
      name,
      {...entry, key: prefix + name[0].toUpperCase() + name.slice(1)},
    ]),
  );

export const FLAG = {type: 'boolean'} as const;
export const COUNT = {type: 'number'} as const;
export const CHOICE = {
  format: (value: FieldValue) =>
    Object.keys(valueNames).includes(String(value))
      ? valueNames[value as keyof typeof valueNames]()
      : String(value),
};

export const namedBy = (nameOf: (value: string) => Words) => ({
  format: (value: FieldValue) => nameOf(String(value)),
});
