import {FlatList} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import type {Still} from '../../store/stills';
import {stillFacts} from './stillFacts';

export const StillList = ({stills}: {stills: Still[]}) => {
  const t = useTranslate();
  const notation = useNotation();
  const navigator = useNavigator();
  return (
    <FlatList
      data={stills}
      renderItem={({item: still}) => (
        <ListRow
          icon="picture"
          label={still.timecode}
          detail={t(stillFacts(still, notation))}
          onPress={() => navigator.push('Still', {stillId: still.id})}
        />
      )}
    />
  );
};
