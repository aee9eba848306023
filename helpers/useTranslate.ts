import {useCallback} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import type {Words} from '../media/phrase';

export type Translate = (words: Words) => string;

const translate = (intl: IntlShape, words: Words): string => {
  if (typeof words === 'string') {
    return words;
  }
  const values = Object.entries(words.values).map(([name, value]) => [
    name,
    typeof value === 'object' ? translate(intl, value) : value,
  ]);
  return intl.formatMessage(
    {id: words.id, defaultMessage: words.template},
    Object.fromEntries(values) as Record<string, string | number>,
  );
};

export const useTranslate = (): Translate => {
  const intl = useIntl();
  return useCallback(words => translate(intl, words), [intl]);
};
