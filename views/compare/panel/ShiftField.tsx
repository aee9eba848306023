import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useFieldLook} from '../../../components/forms/fieldLook';
import {Labelled} from '../../../components/forms/Labelled';
import {IconButton} from '../../../components/IconButton';
import {TYPE} from '../../../components/Text';
import {useTranslate} from '../../../helpers/useTranslate';
import {messages} from '../messages';

interface Props {
  frames: number;
  min: number;
  max: number;
  onChange(frames: number): void;
}

export const ShiftField = ({frames, min, max, onChange}: Props) => {
  const t = useTranslate();
  const field = useFieldLook();
  const [typed, setTyped] = useState(String(frames));
  const isValid = (text: string) =>
    /^\s*[+-]?\d+\s*$/.test(text) && Number(text) >= min && Number(text) <= max;
  const type = (text: string) => {
    setTyped(text);
    if (isValid(text)) {
      onChange(Number(text));
    }
  };
  const isUnfinished = /^[+-]?$/.test(typed);
  const way = frames > 0 ? 'early' : frames < 0 ? 'late' : 'none';
  return (
    <Labelled
      label={t(messages.shift())}
      hint={t(messages.shiftHint({way, frames: String(Math.abs(frames))}))}
      error={
        isValid(typed) || isUnfinished
          ? undefined
          : t(messages.shiftWrong({min, max}))
      }>
      <View style={field.box}>
        <IconButton
          icon="minus"
          size={18}
          label={t(messages.shiftDown())}
          disabled={frames <= min}
          onPress={() => type(String(frames - 1))}
        />
        <TextInput
          aria-label={t(messages.shift())}
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
          value={typed}
          onChangeText={type}
          style={[TYPE.readout, field.input, field.fill, look.number]}
        />
        <IconButton
          icon="plus"
          size={18}
          label={t(messages.shiftUp())}
          disabled={frames >= max}
          onPress={() => type(String(frames + 1))}
        />
      </View>
    </Labelled>
  );
};

const look = StyleSheet.create({number: {minWidth: 0, textAlign: 'center'}});
