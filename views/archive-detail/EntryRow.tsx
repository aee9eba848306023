import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {useTranslate} from '../../helpers/useTranslate';
import type {ArchiveEntry} from '../../media/model/documents';
import {messages} from './messages';
import {useExactSize} from './useExactSize';

export const EntryRow = memo(({item}: {item: ArchiveEntry}) => {
  const t = useTranslate();
  const exact = useExactSize();
  const facts = [
    messages.compressed({size: exact(item.compressedBytes)}),
    messages.uncompressed({size: exact(item.sizeBytes)}),
    item.method,
    ...(item.encrypted ? [messages.locked()] : []),
  ];
  return (
    <View accessible style={look.row}>
      {item.encrypted && <Icon name="key" size={18} color="caution" />}
      <View style={look.words}>
        <Text variant="value" selectable>
          {item.name}
        </Text>
        <Text variant="caption" color="muted">
          {facts.map(t).join(' · ')}
        </Text>
      </View>
    </View>
  );
});

const look = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  words: {flex: 1, gap: 4},
});
