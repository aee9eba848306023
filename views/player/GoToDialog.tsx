import {useFormik} from 'formik';
import {StyleSheet, View} from 'react-native';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {TextEntry} from '../../components/forms/TextEntry';
import {Heading} from '../../components/Heading';
import {ListRow} from '../../components/ListRow';
import {messages as common} from '../../components/messages';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {clamp} from '../../media/clamp';
import type {Chapter} from '../../media/model/mediaInfo';
import {messages} from './messages';
import type {Playback} from './usePlayback';

const MAX_LISTED_CHAPTERS = 100;

const chaptersAround = (chapters: Chapter[], timeMs: number) => {
  const passed = chapters.filter(({startMs}) => startMs <= timeMs).length;
  const spare = Math.max(chapters.length - MAX_LISTED_CHAPTERS, 0);
  const first = clamp(passed - MAX_LISTED_CHAPTERS / 2, 0, spare);
  return chapters.slice(first, first + MAX_LISTED_CHAPTERS);
};

interface Props {
  playback: Playback;
  chapters: Chapter[];
  onClose(): void;
}

/** Jumps to a typed time or to a chapter. */
export const GoToDialog = ({playback, chapters, onClose}: Props) => {
  const t = useTranslate();
  const {transport, ruler} = playback;
  const {timeMs} = transport.get();
  const range = {
    unit: ruler.unit,
    first: ruler.textAt(0),
    last: ruler.textAt(ruler.endMs),
  };
  const goTo = (target = timeMs) => {
    transport.stopAt(target);
    onClose();
  };
  const form = useFormik({
    initialValues: {time: ''},
    validationSchema: object({
      time: string().test({
        message: t(messages.goToWrong(range)),
        test: (text = '') => ruler.timeOfText(text) !== undefined,
      }),
    }),
    onSubmit: ({time}) => goTo(ruler.timeOfText(time)),
  });
  const listed = chaptersAround(chapters, timeMs);
  const heading =
    listed.length < chapters.length ? messages.nearChapters : messages.chapters;

  return (
    <Dialog title={t(messages.goTo())} onClose={onClose}>
      <View style={look.form}>
        <TextEntry
          autoFocus={chapters.length === 0}
          label={t(messages.goToField(range))}
          hint={t(messages.goToRange(range))}
          error={form.submitCount > 0 ? form.errors.time : undefined}
          placeholder={ruler.textAt(timeMs)}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="go"
          value={form.values.time}
          onChangeText={form.handleChange('time')}
          onSubmitEditing={form.submitForm}
        />
        <Button
          kind="primary"
          label={t(messages.go())}
          onPress={form.submitForm}
        />
      </View>
      {listed.length > 0 && <Heading title={t(heading())} />}
      {listed.map(({index, title, startMs}) => (
        <ListRow
          key={index}
          label={title || t(common.chapter({number: index + 1}))}
          detail={ruler.textAt(ruler.timeOfMark(startMs))}
          onPress={() => goTo(ruler.timeOfMark(startMs))}
        />
      ))}
    </Dialog>
  );
};

const look = StyleSheet.create({
  form: {gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
});
