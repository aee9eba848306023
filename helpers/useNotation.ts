import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import type {Notation} from '../media/fields/Field';
import {useServices} from '../services/context';

/** Numbers and dates as the device's region writes them. */
export const useNotation = (): Notation => {
  const {locale} = useServices().device;
  const {getNumberFormat, getDateTimeFormat} = useIntl().formatters;
  return useMemo(
    () => ({
      number: (value, minDecimals = 0, maxDecimals = minDecimals) =>
        getNumberFormat(locale, {
          minimumFractionDigits: minDecimals,
          maximumFractionDigits: maxDecimals,
          // 1920 and 1000 nits are read as names rather than as amounts.
          useGrouping: Math.abs(value) >= 10000,
        }).format(value),
      date: iso =>
        Number.isNaN(Date.parse(iso))
          ? iso
          : getDateTimeFormat(locale, {
              year: 'numeric',
              month: 'short',
              day: 'numeric',
              hour: 'numeric',
              minute: '2-digit',
              timeZoneName: 'short',
            }).format(new Date(iso)),
    }),
    [locale, getNumberFormat, getDateTimeFormat],
  );
};
