import type {ReactElement} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GUTTER} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {clamp} from '../../media/clamp';
import type {ArchiveEntry} from '../../media/model/documents';
import {CELL_PADDING, PageCell} from './PageCell';

const EDGE = GUTTER - CELL_PADDING;
const MIN_CELL_WIDTH = 130;
const MAX_COLUMNS = 5;

interface Props {
  uri: string;
  pages: ArchiveEntry[];
  notices: ReactElement;
  onOpen(index: number): void;
}

/** Thumbnails, each decoded only when it comes near the view. */
export const PageGrid = ({uri, pages, notices, onOpen}: Props) => {
  const [size, onLayout] = useLayoutSize();
  const {fontScale} = useWindowDimensions();
  const room = (size?.width ?? 0) - 2 * EDGE;
  const fitting = room / (MIN_CELL_WIDTH * Math.sqrt(fontScale));
  const columns = clamp(Math.floor(fitting), 1, MAX_COLUMNS);
  const width = Math.floor(room / columns) - 2 * CELL_PADDING;
  return (
    <View style={look.fill} onLayout={onLayout}>
      {size && (
        <FlatList
          key={columns}
          numColumns={columns}
          data={pages}
          keyExtractor={(_, index) => String(index)}
          initialNumToRender={4}
          maxToRenderPerBatch={2}
          windowSize={5}
          contentContainerStyle={look.grid}
          ListHeaderComponent={notices}
          ListHeaderComponentStyle={look.notices}
          renderItem={({item, index}) => (
            <PageCell
              uri={uri}
              entry={item}
              index={index}
              width={width}
              onPress={onOpen}
            />
          )}
        />
      )}
    </View>
  );
};

const look = StyleSheet.create({
  fill: {flex: 1},
  grid: {paddingHorizontal: EDGE},
  notices: {marginHorizontal: -EDGE, marginBottom: EDGE},
});
