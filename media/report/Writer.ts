import type {Report} from '../model/report';

export const FORMATS = {
  text: {extension: 'txt', mimeType: 'text/plain'},
  json: {extension: 'json', mimeType: 'application/json'},
  csv: {extension: 'csv', mimeType: 'text/csv'},
};

export type Format = keyof typeof FORMATS;

/** Writes a list a piece at a time, so that its length costs no memory. */
export interface Writer<Item> {
  start: string;
  item(item: Item, index: number): string;
  end: string;
}

export const nameOf = ({item}: Pick<Report, 'item'>) =>
  item.path ?? item.displayName;

export const writeAll = <Item>(writer: Writer<Item>, items: readonly Item[]) =>
  writer.start + items.map(writer.item).join('') + writer.end;

/** Also escapes the controls that JSON allows and a terminal would obey. */
export const jsonText = (value: unknown, before = '') =>
  (before + JSON.stringify(value, null, 2)).replace(
    /[\x7f-\x9f]/g,
    control => `\\u00${control.charCodeAt(0).toString(16)}`,
  );

export const JSON_ARRAY: Writer<unknown> = {
  start: '[',
  item: (item, index) => jsonText(item, index > 0 ? ',\n' : '\n'),
  end: '\n]\n',
};
