import {useState} from 'react';
import {useJob} from '../../../helpers/useJob';
import {withOpenFile} from '../../../media/core/Core';
import {measure} from '../../../media/measure/measure';
import type {Measured} from '../../../media/model/measured';
import {useServices} from '../../../services/context';
import type {Clip} from '../../player/useClip';

/** Held above the tabs, so that measuring goes on while another one is read. */
export const useLight = ({uri, info, stream}: Clip) => {
  const {core} = useServices();
  const job = useJob();
  const [measured, setMeasured] = useState<Measured>();
  const request = {
    measurements: ['light'],
    videoStream: stream?.index,
  } as const;
  const start = async () =>
    setMeasured(
      await job.start(options =>
        withOpenFile(core.open(uri), file =>
          measure(file, info, request, options),
        ),
      ),
    );
  return {job, measured, start};
};

export type Light = ReturnType<typeof useLight>;
