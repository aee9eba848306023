import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {Stage} from '../../components/Stage';
import {TableList} from '../../components/TableList';
import {Tabs} from '../../components/Tabs';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import {lossesOf} from '../../media/strip/losses';
import {PhotoPreview} from '../image-detail/PhotoPreview';
import {usePhoto} from '../image-detail/usePhoto';
import {WhenDecoded} from '../image-detail/WhenDecoded';
import {messages} from './messages';
import type {CleanCopy} from './useCleanCopies';
import {removedCountOf, useProofTables} from './useProofTables';
import {Verdict} from './Verdict';

const SIDES = ['before', 'after'] as const;
type Side = (typeof SIDES)[number];

/** The copy's own picture, and both files' contents. Its children stand below the lists. */
export const Proof = ({
  copy,
  children,
}: PropsWithChildren<{copy: CleanCopy}>) => {
  const t = useTranslate();
  const {hasTwoColumns} = useRoom();
  const [side, setSide] = useState<Side>('before');
  const tables = useProofTables(copy);
  const {image} = copy.after;
  const photo = usePhoto(copy.uri, image);

  const picture = (
    <Stage style={hasTwoColumns ? look.fill : look.above}>
      <WhenDecoded photo={photo}>
        {reader => (
          <PhotoPreview
            reader={reader}
            image={image}
            label={t(messages.copy())}
          />
        )}
      </WhenDecoded>
    </Stage>
  );
  const header = (
    <>
      {!hasTwoColumns && photo.failure === undefined && picture}
      <Verdict
        isClean
        title={t(messages.clean())}
        text={t(messages.cleanText({count: removedCountOf(copy)}))}
      />
      {lossesOf(copy).map(loss => (
        <Notice key={loss.id} text={t(loss)} />
      ))}
      <Tabs<Side>
        tabs={SIDES.map(key => ({key, label: t(messages[key]())}))}
        selected={side}
        onSelect={setSide}
      />
    </>
  );
  return (
    <View style={look.beside}>
      {hasTwoColumns && picture}
      <View style={hasTwoColumns ? look.column : look.fill}>
        <TableList header={header} tables={tables[side]} />
        {children}
      </View>
    </View>
  );
};

const look = StyleSheet.create({
  fill: {flex: 1},
  beside: {flex: 1, flexDirection: 'row'},
  column: {width: '58%', maxWidth: 600},
  // It scrolls with the lists, so it takes no gestures of its own.
  above: {height: 160, pointerEvents: 'none'},
});
