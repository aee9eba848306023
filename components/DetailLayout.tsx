import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsKeyboardUp} from '../helpers/useIsKeyboardUp';
import {useRoom} from '../helpers/useRoom';
import {useTranslate} from '../helpers/useTranslate';
import {IconButton} from './IconButton';
import {messages} from './messages';
import {Stage} from './Stage';
import {Toolbar, type Tool} from './Toolbar';

const MAX_SHARE_OF_HEIGHT = 0.36;
const MIN_PICTURE_HEIGHT = 200;
/** The transport takes a second row. */
const MIN_CRAMPED_HEIGHT = 224;

interface Props {
  /** Fills the black area that it is given. */
  picture: ReactNode;
  /** Width over height, for when the picture stands above the tables. */
  aspect?: number;
  badges?: ReactNode;
  tools: Tool[];
}

/** A picture above its tables, or beside them where there is room. */
export const DetailLayout = ({
  picture,
  aspect = 16 / 9,
  badges,
  tools,
  children,
}: PropsWithChildren<Props>) => {
  const {width, height, hasTwoColumns, isCramped} = useRoom();
  const t = useTranslate();
  const isTyping = useIsKeyboardUp();
  // Large text leaves the tables only a row or two under the picture.
  const canFold = isCramped && !hasTwoColumns && badges !== undefined;
  const [wantsFold, setFold] = useState(false);
  const isFolded = canFold && wantsFold;
  const pictureHeight = Math.min(
    Math.max(
      width / aspect,
      isCramped ? MIN_CRAMPED_HEIGHT : MIN_PICTURE_HEIGHT,
    ),
    height * MAX_SHARE_OF_HEIGHT,
  );
  return (
    <View style={[look.fill, hasTwoColumns && look.beside]}>
      <Stage
        style={
          hasTwoColumns
            ? look.fill
            : [
                {height: pictureHeight},
                isTyping && look.collapsed,
                isFolded && look.folded,
              ]
        }>
        {picture}
      </Stage>
      <View style={hasTwoColumns ? look.column : look.fill}>
        <View style={look.summary}>
          {!isFolded && <View style={look.fill}>{badges}</View>}
          {canFold && (
            <IconButton
              icon={isFolded ? 'down' : 'up'}
              label={t(
                isFolded ? messages.showPreview() : messages.hidePreview(),
              )}
              onPress={() => setFold(!isFolded)}
            />
          )}
        </View>
        <View style={look.fill}>{children}</View>
        <Toolbar tools={tools} />
      </View>
    </View>
  );
};

const look = StyleSheet.create({
  fill: {flex: 1},
  beside: {flexDirection: 'row'},
  // It stays mounted, so a player or a decoded photo is not lost.
  collapsed: {height: 0, overflow: 'hidden'},
  folded: {display: 'none'},
  summary: {flexDirection: 'row', justifyContent: 'flex-end'},
  column: {width: '48%', maxWidth: 600},
});
