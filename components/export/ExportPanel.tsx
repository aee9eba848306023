import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../helpers/theme';
import {useJob} from '../../helpers/useJob';
import {useTranslate} from '../../helpers/useTranslate';
import type {ExportFormat} from '../../media/export/ExportFormat';
import {safeFileName} from '../../media/fileName';
import {useStoreDispatch} from '../../store/hooks';
import {sendExport, type ExportWay} from '../../store/sendExport';
import {showToast} from '../../store/toast';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Segments} from '../forms/Segments';
import {JobProgress} from '../JobProgress';
import {Notice} from '../Notice';
import {messages as saveMessages} from '../saveMessages';
import {Text} from '../Text';
import {messages} from './messages';

const WAYS = [
  {way: 'share', icon: 'share-alt', kind: 'primary'},
  {way: 'saveToFiles', icon: 'folder', kind: 'secondary'},
] as const;

interface Props {
  formats: ExportFormat[];
  onDone?(): void;
}

/** A choice of format, then Share or Save to Files. Both need Pro. */
export const ExportPanel = ({formats, onDone}: Props) => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  const job = useJob();
  const [chosen, setChosen] = useState(0);
  const format = formats[chosen];

  const send = async (way: ExportWay) => {
    const outcome = await job.start(options =>
      dispatch(sendExport(format, way, options)),
    );
    if (outcome === 'done') {
      onDone?.();
      if (way === 'saveToFiles') {
        dispatch(showToast(saveMessages.saved({way})));
      }
    }
  };

  return (
    <View>
      {job.failure !== undefined && (
        <Notice tone="fail" text={t(job.failure)} />
      )}
      <View style={look.panel}>
        {formats.length > 1 && (
          <Segments
            label={t(messages.format())}
            options={formats.map(({label}, value) => ({
              label: t(label),
              value,
            }))}
            value={chosen}
            onChange={setChosen}
          />
        )}
        <View style={look.words}>
          <Text variant="value">{safeFileName(format.fileName)}</Text>
          {format.detail !== undefined && (
            <Text variant="small" color="muted">
              {t(format.detail)}
            </Text>
          )}
        </View>
        <ButtonRow>
          {WAYS.map(({way, ...button}) => (
            <Button
              key={way}
              {...button}
              label={t(saveMessages[way]())}
              pro="exports"
              onPress={() => !job.isRunning && send(way)}
              style={look.button}
            />
          ))}
        </ButtonRow>
      </View>
      {job.progress !== undefined && (
        <JobProgress
          label={t(messages.exporting())}
          progress={job.progress}
          onCancel={job.cancel}
        />
      )}
    </View>
  );
};

const look = StyleSheet.create({
  panel: {gap: 16, padding: GUTTER, paddingTop: 8},
  words: {gap: 4},
  button: {flexGrow: 1},
});
