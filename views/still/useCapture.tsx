import {JobProgress} from '../../components/JobProgress';
import {Notice} from '../../components/Notice';
import type {Tool} from '../../components/Toolbar';
import {useJob} from '../../helpers/useJob';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import {useStoreDispatch} from '../../store/hooks';
import {captureStill} from '../../store/stills';
import type {Clip} from '../player/useClip';
import {messages} from './messages';

/** The Capture Still tool. Render `status`, which is its progress or failure. */
export const useCapture = ({item, facts, playback: {transport}}: Clip) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const dispatch = useStoreDispatch();
  const job = useJob();

  const capture = async () => {
    transport.pause();
    const {timeMs} = transport.get();
    const still = await job.start(options =>
      dispatch(captureStill(item, timeMs, options)),
    );
    if (still) {
      navigator.push('Still', {stillId: still.id});
    }
  };

  const tool: Tool = {
    icon: 'camera',
    label: t(messages.capture()),
    pro: 'stills',
    disabled: !facts || job.isRunning,
    onPress: capture,
  };
  const status = job.isRunning ? (
    <JobProgress
      label={t(messages.capturing())}
      progress={job.progress}
      onCancel={job.cancel}
    />
  ) : (
    job.failure !== undefined && (
      <Notice
        tone="fail"
        text={t(messages.notCaptured({reason: job.failure}))}
      />
    )
  );
  return {tool, status};
};
