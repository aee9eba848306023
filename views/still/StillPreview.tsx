import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {PictureLabel, PictureLabels} from '../../components/PictureLabel';
import {SaveDialog} from '../../components/SaveDialog';
import {Text} from '../../components/Text';
import {PictureViewer} from '../../components/zoom/PictureViewer';
import {useZoom} from '../../components/zoom/useZoom';
import {ZoomControls} from '../../components/zoom/ZoomControls';
import {COLORS, GUTTER} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import {isHdr} from '../../media/color/transfer';
import type {PictureReader} from '../../media/picture/PictureReader';
import type {Still} from '../../store/stills';
import {messages} from './messages';
import {stillFacts} from './stillFacts';

interface Props {
  still: Still;
  /** Where the file is now. */
  uri: string;
  reader: PictureReader;
}

/** The PNG itself, read back from its file, with the way to export it. */
export const StillPreview = ({still, uri, reader}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const {hasTwoColumns} = useRoom();
  const zoom = useZoom(reader.shape);
  const [isExporting, setExporting] = useState(false);
  return (
    <>
      <PictureViewer zoom={zoom} label={still.name} draw={reader.draw} />
      <PictureLabels>
        {isHdr(reader.color.transfer) && (
          <PictureLabel text={t(messages.toneMapped())} />
        )}
        {still.isDamaged && (
          <PictureLabel icon="warning" text={t(messages.damaged())} />
        )}
      </PictureLabels>
      <View style={[look.foot, hasTwoColumns && look.row]}>
        <View accessible>
          <Text variant="readout">{still.timecode}</Text>
          <Text variant="small" color="muted">
            {t(stillFacts(still, notation))}
          </Text>
        </View>
        <ZoomControls zoom={zoom} />
        <Button
          kind="primary"
          icon="export"
          label={t(messages.exportPng())}
          pro="stills"
          onPress={() => setExporting(true)}
        />
      </View>
      {isExporting && (
        <SaveDialog
          title={t(messages.exportPng())}
          files={[{uri, mimeType: 'image/png'}]}
          onClose={() => setExporting(false)}
        />
      )}
    </>
  );
};

const look = StyleSheet.create({
  foot: {
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
    backgroundColor: COLORS.dark.ground,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
