import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {ListRow} from '../../components/ListRow';
import {messages as common} from '../../components/messages';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import type {Spec} from '../../media/delivery/DeliverySpec';
import {ruleField, streamTypeOf} from '../../media/delivery/ruleField';
import {fieldRows} from '../../media/fields/table';
import {streamsOf} from '../../media/inspect/mainStream';
import {programmeOf} from '../../media/measure/programme';
import type {Stream} from '../../media/model/mediaInfo';
import type {Report} from '../../media/model/report';
import {messages} from './messages';

const TELLING_FIELDS = ['audioCodec', 'channelLayout'];

interface Props {
  spec: Spec;
  report: Report;
  tracks: number[] | undefined;
  onChange(tracks: number[]): void;
}

/** The choice of audio tracks, where there is one to make and it matters. */
export const ProgrammeRow = ({spec, report, tracks, onChange}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const [draft, setDraft] = useState<Stream[]>();
  const streams = streamsOf(report.info, 'audio');
  const judgesSound = spec.rules.some(
    rule => streamTypeOf(ruleField(rule.field)) === 'audio',
  );
  if (streams.length < 2 || !judgesSound) {
    return null;
  }
  const programme = programmeOf(report.info, tracks);
  const numbersOf = (chosen: Stream[]) =>
    streams.flatMap((stream, i) => (chosen.includes(stream) ? i + 1 : []));
  const describe = (stream: Stream) =>
    fieldRows('audio', {report, stream}, notation)
      .filter(({field}) => TELLING_FIELDS.includes(field.key))
      .map(({text}) => t(text))
      .concat(stream.language ?? [], stream.title ?? [])
      .join(' · ');

  return (
    <>
      <ListRow
        icon="sound"
        detail={t(messages.changeTracks({count: streams.length}))}
        label={t(
          messages.programmeTracks({
            count: programme.length,
            tracks: numbersOf(programme).join(' + '),
          }),
        )}
        onPress={() => setDraft(programme)}
      />
      {draft && (
        <Dialog
          title={t(messages.programme())}
          onClose={() => setDraft(undefined)}>
          <Text variant="small" color="muted" style={look.help}>
            {t(messages.programmeHelp())}
          </Text>
          {streams.map((stream, index) => (
            <ListRow
              key={stream.index}
              label={t(common.track({number: index + 1}))}
              detail={describe(stream)}
              choice={{role: 'checkbox', isChosen: draft.includes(stream)}}
              onPress={() =>
                setDraft(
                  draft.includes(stream)
                    ? draft.filter(other => other !== stream)
                    : [...draft, stream],
                )
              }
            />
          ))}
          <Button
            kind="primary"
            label={t(messages.useTracks())}
            disabled={draft.length === 0}
            style={look.apply}
            onPress={() => {
              setDraft(undefined);
              onChange(numbersOf(draft));
            }}
          />
        </Dialog>
      )}
    </>
  );
};

const look = StyleSheet.create({
  help: {paddingHorizontal: GUTTER, paddingBottom: 8},
  apply: {margin: GUTTER},
});
