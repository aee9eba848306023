import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {FieldTable} from '../../../components/FieldTable';
import {Heading} from '../../../components/Heading';
import {JobProgress} from '../../../components/JobProgress';
import {Notice} from '../../../components/Notice';
import {Page} from '../../../components/Page';
import {StatePage} from '../../../components/StatePage';
import {Text} from '../../../components/Text';
import {GUTTER} from '../../../helpers/theme';
import {useGate} from '../../../helpers/useGate';
import {useTranslate} from '../../../helpers/useTranslate';
import {colorOfStream} from '../../../media/color/ColorDescription';
import {isHdr} from '../../../media/color/transfer';
import type {Report} from '../../../media/model/report';
import type {Clip} from '../../player/useClip';
import {LightChart} from './LightChart';
import {lightFindings} from './lightFindings';
import {LightTable} from './LightTable';
import {messages} from './messages';
import type {Light} from './useLight';

interface Props {
  clip: Clip;
  light: Light;
}

const LightLevels = ({clip, light: {job, measured, start}}: Props) => {
  const t = useTranslate();
  const {isLocked} = useGate('measurements');
  const note = measured?.notes?.light;
  if (job.isRunning) {
    return (
      <JobProgress
        label={t(messages.measuring())}
        progress={job.progress}
        onCancel={job.cancel}
      />
    );
  }
  if (!measured || isLocked) {
    return (
      <>
        {job.failure !== undefined && (
          <Notice tone="fail" text={t(job.failure)} />
        )}
        <ButtonRow style={look.offer}>
          <Text variant="small" color="muted" style={look.offerText}>
            {t(messages.measureText())}
          </Text>
          <Button
            kind="primary"
            label={t(messages.measure())}
            pro="measurements"
            onPress={start}
          />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      {measured.maxCLL !== undefined && (
        <LightTable clip={clip} measured={measured} />
      )}
      {lightFindings(clip.stream ?? {}, measured).map(
        ({tone, words}, index) => (
          <Notice key={index} tone={tone} text={t(words)} />
        ),
      )}
      {note !== undefined && <Notice text={t(note)} />}
      {measured.lightOverTime && (
        <LightChart points={measured.lightOverTime} playback={clip.playback} />
      )}
      <Heading title={t(messages.declared())} />
    </>
  );
};

export const HdrTab = ({report, ...props}: Props & {report: Report}) => {
  const t = useTranslate();
  const {isLocked} = useGate('advancedFields');
  const {stream} = props.clip;
  if (!stream) {
    return <StatePage icon="video-camera" title={t(messages.noVideo())} />;
  }
  const {transfer, unreadable} = colorOfStream(stream);
  // A warning quotes the values that are locked.
  const warnings = isLocked ? [] : (stream.hdrWarnings ?? []);
  return (
    <Page fullWidth>
      {warnings.map((warning, index) => (
        <Notice key={index} tone="caution" text={t(warning)} />
      ))}
      {isHdr(transfer) && !unreadable && <LightLevels {...props} />}
      <FieldTable group="hdr" report={report} stream={stream} />
      {!isHdr(transfer) && !isLocked && <Notice text={t(messages.notHdr())} />}
    </Page>
  );
};

const look = StyleSheet.create({
  offer: {paddingVertical: 8, paddingHorizontal: GUTTER},
  offerText: {flexGrow: 1, flexBasis: 200},
});
