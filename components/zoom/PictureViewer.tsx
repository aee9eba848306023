import {useCallback, useState} from 'react';
import {useNewest} from '../../helpers/useNewest';
import {useTranslate} from '../../helpers/useTranslate';
import {Notice} from '../Notice';
import type {DrawPicture} from './drawPlan';
import {PictureLayers, type PictureTarget} from './PictureLayers';
import {ZoomFrame, type ZoomFrameProps} from './ZoomFrame';

interface Props extends ZoomFrameProps {
  /** Memoized: the picture is drawn again whenever this changes. */
  draw: DrawPicture;
}

/** A still picture to pinch and pan. It fills its parent. */
export const PictureViewer = ({draw, ...frame}: Props) => {
  const t = useTranslate();
  const [target, setTarget] = useState<PictureTarget | null>(null);
  const failure = useNewest(
    useCallback(async () => target?.prepare(draw), [target, draw]),
    show => (show ? show() : target?.clear()),
  );
  return (
    <>
      <ZoomFrame {...frame}>
        <PictureLayers ref={setTarget} zoom={frame.zoom} />
      </ZoomFrame>
      {failure !== undefined && <Notice tone="fail" text={t(failure)} />}
    </>
  );
};
