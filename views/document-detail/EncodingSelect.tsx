import {StyleSheet, View} from 'react-native';
import {Select} from '../../components/forms/Select';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {encodingName} from '../../media/fields/documentField';
import type {Words} from '../../media/phrase';
import {messages} from './messages';

type Script = keyof typeof messages;

const TEXT_ENCODINGS: [Script, ...string[]][] = [
  ['unicode', 'utf-8', 'utf-16le', 'utf-16be'],
  ['western', 'windows-1252', 'iso-8859-15'],
  ['westernMac', 'macintosh'],
  ['westernDos', 'ibm437'],
  ['centralEuropean', 'windows-1250', 'iso-8859-2'],
  ['cyrillic', 'windows-1251', 'koi8-r', 'ibm866', 'iso-8859-5'],
  ['greek', 'windows-1253', 'iso-8859-7'],
  ['turkish', 'windows-1254'],
  ['hebrew', 'windows-1255'],
  ['arabic', 'windows-1256'],
  ['baltic', 'windows-1257'],
  ['vietnamese', 'windows-1258'],
  ['thai', 'windows-874'],
  ['japanese', 'shift_jis', 'euc-jp', 'iso-2022-jp'],
  ['simplifiedChinese', 'gb18030'],
  ['traditionalChinese', 'big5'],
  ['korean', 'euc-kr'],
];

interface Props {
  /** Nothing stands for the encoding that was found. */
  value: string | undefined;
  onChange(encoding: string | undefined): void;
  failure?: Words;
}

export const EncodingSelect = ({failure, ...choice}: Props) => {
  const t = useTranslate();
  const encodings = TEXT_ENCODINGS.flatMap(([script, ...names]) =>
    names.map(value => ({
      value,
      label: encodingName(value),
      detail: t(messages[script]()),
    })),
  );
  return (
    <View style={look.field}>
      <Select
        {...choice}
        label={t(messages.readAs())}
        hint={t(messages.readAsHint())}
        error={failure && t(failure)}
        options={[
          {value: undefined, label: t(messages.automatic())},
          ...encodings,
        ]}
      />
    </View>
  );
};

const look = StyleSheet.create({field: {padding: GUTTER}});
