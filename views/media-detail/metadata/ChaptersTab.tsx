import {FlatList} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {messages as common} from '../../../components/messages';
import {StatePage} from '../../../components/StatePage';
import {useTranslate} from '../../../helpers/useTranslate';
import {clockText} from '../../../media/fields/units';
import type {Chapter} from '../../../media/model/mediaInfo';
import {messages} from './messages';

interface Props {
  chapters: Chapter[];
  onJump(timeMs: number): void;
}

export const ChaptersTab = ({chapters, onJump}: Props) => {
  const t = useTranslate();
  return chapters.length === 0 ? (
    <StatePage icon="ordered-list" title={t(messages.noChapters())} />
  ) : (
    <FlatList
      data={chapters}
      windowSize={7}
      renderItem={({item: {title, startMs, endMs}, index}) => (
        <ListRow
          icon="play-circle"
          label={title || t(common.chapter({number: index + 1}))}
          detail={t(
            messages.chapterSpan({
              start: clockText(startMs),
              end: clockText(endMs),
            }),
          )}
          onPress={() => onJump(startMs)}
        />
      )}
    />
  );
};
