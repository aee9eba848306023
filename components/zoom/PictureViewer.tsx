import {useEffect, useRef, useState, type PropsWithChildren} from 'react';
import {newestWins} from '../../helpers/newestWins';
import {useTranslate} from '../../helpers/useTranslate';
import {Cancelled, reasonOf} from '../../media/failure';
import type {Words} from '../../media/phrase';
import {Notice} from '../Notice';
import type {DrawPicture} from './drawPlan';
import {PictureLayers, type PictureTarget} from './PictureLayers';
import {ZoomFrame, type ZoomFrameProps} from './ZoomFrame';

interface Props extends ZoomFrameProps {
  /** Memoized: the picture is drawn again whenever this changes. */
  draw: DrawPicture;
}

/** A still picture to pinch and pan. It fills its parent. */
export const PictureViewer = ({
  draw,
  children,
  ...frame
}: PropsWithChildren<Props>) => {
  const t = useTranslate();
  const {zoom} = frame;
  const target = useRef<PictureTarget>(null);
  const [request] = useState(newestWins);
  const [failure, setFailure] = useState<Words>();

  useEffect(() => {
    let isCurrent = true;
    request(async () => {
      try {
        const show = await target.current?.prepare(draw);
        if (isCurrent) {
          show?.();
          setFailure(undefined);
        }
      } catch (error) {
        if (isCurrent && !(error instanceof Cancelled)) {
          target.current?.clear();
          setFailure(reasonOf(error));
        }
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [request, draw, zoom]);

  return (
    <>
      <ZoomFrame {...frame}>
        {zoom.geometry && (
          <PictureLayers ref={target} zoom={zoom} geometry={zoom.geometry} />
        )}
        {children}
      </ZoomFrame>
      {failure !== undefined && <Notice tone="fail" text={t(failure)} />}
    </>
  );
};
