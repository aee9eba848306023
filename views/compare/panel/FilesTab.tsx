import {StyleSheet, View} from 'react-native';
import {Labelled} from '../../../components/forms/Labelled';
import {Segments} from '../../../components/forms/Segments';
import {ListRow} from '../../../components/ListRow';
import {GUTTER} from '../../../helpers/theme';
import {useTranslate} from '../../../helpers/useTranslate';
import {FileRows} from '../FileRows';
import {messages} from '../messages';
import type {Session} from '../useSession';
import {ShiftField} from './ShiftField';

export const FilesTab = ({session}: {session: Session}) => {
  const t = useTranslate();
  const {chosen, audible} = session;
  const {a, b} = session.facts;
  return (
    <>
      <FileRows chosen={chosen} />
      <ListRow
        icon="swap"
        label={t(messages.swapFiles())}
        onPress={chosen.swap}
      />
      {a.timeline && b.timeline && (
        <View style={look.fields}>
          {audible.length > 0 && (
            <Labelled label={t(messages.sound())}>
              <Segments
                label={t(messages.sound())}
                options={audible.map(value => ({
                  value,
                  label: t(messages.hear({side: messages[value]()})),
                }))}
                value={session.heard}
                onChange={session.hear}
              />
            </Labelled>
          )}
          <ShiftField
            frames={session.offsetFrames}
            min={1 - a.timeline.frameCount}
            max={b.timeline.frameCount - 1}
            onChange={session.shift}
          />
        </View>
      )}
    </>
  );
};

const look = StyleSheet.create({fields: {gap: GUTTER, padding: GUTTER}});
