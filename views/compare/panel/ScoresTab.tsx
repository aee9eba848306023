import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Heading} from '../../../components/Heading';
import {JobProgress} from '../../../components/JobProgress';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {LockedView} from '../../../components/StateView';
import {GUTTER} from '../../../helpers/theme';
import {useNotation} from '../../../helpers/useNotation';
import {useTranslate} from '../../../helpers/useTranslate';
import type {ChangedStretch} from '../../../media/compare/Comparison';
import {messages} from '../messages';
import type {Session} from '../useSession';
import {ScoreChart} from './ScoreChart';
import {ScoreTable} from './ScoreTable';
import {psnrText} from './scoreText';

const WholeVideo = ({session}: {session: Session}) => {
  const t = useTranslate();
  const {scores, scoring, playback} = session;
  if (scores) {
    return (
      <>
        <View style={look.charts}>
          <ScoreChart scores={scores} measure="psnr" playback={playback} />
          {scores.ssim !== undefined && (
            <ScoreChart scores={scores} measure="ssim" playback={playback} />
          )}
        </View>
        <Heading title={t(messages.changes({count: scores.changes.length}))} />
      </>
    );
  }
  return scoring.isRunning ? (
    <JobProgress
      label={t(messages.scoring())}
      progress={scoring.progress}
      onCancel={scoring.cancel}
    />
  ) : (
    <>
      {scoring.failure !== undefined && (
        <Notice tone="fail" text={t(scoring.failure)} />
      )}
      <Button
        kind="primary"
        icon="line-chart"
        label={t(messages.scoreVideo())}
        onPress={session.score}
        style={look.button}
      />
    </>
  );
};

/** The head of the Scores tab, whose rows are `StretchRow`s. */
export const ScoresTab = ({session}: {session: Session}) => {
  const t = useTranslate();
  return session.view.isLocked ? (
    <LockedView
      feature="differences"
      title={t(messages.scoresLocked())}
      text={t(messages.scoresLockedText())}
    />
  ) : (
    <>
      <ScoreTable session={session} />
      {session.facts.a.timeline && <WholeVideo session={session} />}
    </>
  );
};

export const StretchRow = ({
  stretch,
  session,
}: {
  stretch: ChangedStretch;
  session: Session;
}) => {
  const t = useTranslate();
  const notation = useNotation();
  const {first, last, startTimecode, endTimecode, lowestPsnr} = stretch;
  const count = last - first + 1;
  return (
    <ListRow
      label={t(messages.stretch({start: startTimecode, end: endTimecode}))}
      detail={t(
        lowestPsnr === undefined
          ? messages.stretchUnscored({count})
          : messages.stretchDetail({
              count,
              psnr: psnrText(lowestPsnr, notation),
            }),
      )}
      onPress={() => session.playback.transport.stopAt(stretch.startMs)}
    />
  );
};

const look = StyleSheet.create({
  charts: {gap: GUTTER, paddingTop: 8},
  button: {marginVertical: 8, marginHorizontal: GUTTER},
});
