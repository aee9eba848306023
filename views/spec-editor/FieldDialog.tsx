import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Dialog} from '../../components/Dialog';
import {SearchField} from '../../components/forms/SearchField';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {matcherOf} from '../../helpers/search';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {ruleLabel} from '../../media/delivery/ruleField';
import {FIELDS} from '../../media/fields/table';
import {addRule, messages} from './messages';
import {sectionOf, type RuleTopic} from './sections';

interface Props {
  section: RuleTopic;
  onChoose(key: string): void;
  onClose(): void;
}

export const FieldDialog = ({section, onChoose, onClose}: Props) => {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const matches = matcherOf(query);
  const choices = FIELDS.filter(field => sectionOf(field) === section)
    .map(field => ({key: field.key, label: t(ruleLabel(field))}))
    .filter(({key, label}) => matches(`${label} ${key}`));
  return (
    <Dialog title={t(addRule[section]())} onClose={onClose}>
      <SearchField
        label={t(messages.searchFields())}
        value={query}
        onChange={setQuery}
        style={look.inset}
      />
      {choices.map(({key, label}) => (
        <ListRow
          key={key}
          label={label}
          onPress={() => {
            onClose();
            onChoose(key);
          }}
        />
      ))}
      {choices.length === 0 && (
        <Text color="muted" style={look.inset}>
          {t(messages.noFields())}
        </Text>
      )}
    </Dialog>
  );
};

const look = StyleSheet.create({
  inset: {marginHorizontal: GUTTER, marginBottom: 12},
});
