import {useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Notice} from '../../components/Notice';
import {themedLook} from '../../helpers/theme';
import {useNewest} from '../../helpers/useNewest';
import {useTranslate} from '../../helpers/useTranslate';
import {withOpenFile} from '../../media/core/Core';
import {readPartLines} from '../../media/documents/textLines';
import {useServices} from '../../services/context';
import {Pager} from '../document-detail/Pager';
import {LinesView} from './LinesView';
import {messages} from './messages';

interface Props {
  uri: string;
  encoding: string;
  index: number;
  count: number;
  onChange(index: number): void;
  /** The line in which each part starts, once the lines are counted. */
  firstLines?: number[];
}

/** One part of the text, with the way to the others. */
export const TextParts = ({uri, encoding, firstLines, ...paging}: Props) => {
  const t = useTranslate();
  const look = useLook();
  const {core} = useServices();
  const {index} = paging;
  const [part, setPart] = useState<{index: number; texts: string[]}>();
  const failure = useNewest(
    useCallback(
      () =>
        withOpenFile(core.open(uri), async file => ({
          index,
          texts: await readPartLines(file, encoding, index),
        })),
      [core, encoding, index, uri],
    ),
    setPart,
  );
  const first = part && (firstLines ?? [1]).at(part.index);
  const lines = useMemo(
    () => part?.texts.map((text, at) => ({text, number: first && first + at})),
    [first, part],
  );
  return (
    <>
      {failure !== undefined && <Notice tone="fail" text={t(failure)} />}
      <View style={look.fill}>{lines && <LinesView lines={lines} />}</View>
      {paging.count > 1 && (
        <View style={look.bar}>
          <Pager {...paging} words={messages} />
        </View>
      )}
    </>
  );
};

const useLook = themedLook(colors => ({
  fill: {flex: 1},
  bar: {borderTopWidth: 1, borderColor: colors.rule},
}));
