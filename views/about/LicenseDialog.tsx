import {Fragment} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Dialog} from '../../components/Dialog';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {useStoreDispatch} from '../../store/hooks';
import {showToast} from '../../store/toast';
import type {Library} from './libraries';
import {licenseTextsOf} from './licenseTexts';
import {messages} from './messages';

interface Props {
  library: Library;
  onClose(): void;
}

export const LicenseDialog = ({library, onClose}: Props) => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  const openSource = () =>
    Linking.openURL(library.url).catch(() => {
      onClose();
      dispatch(showToast(messages.linkFailed()));
    });
  return (
    <Dialog title={library.name} onClose={onClose}>
      <View style={look.prose}>
        {library.credit !== undefined && <Text>{library.credit}</Text>}
        <ButtonRow>
          <Button label={t(messages.source())} onPress={openSource} />
        </ButtonRow>
        {licenseTextsOf(library.license).map(({id, paragraphs}) => (
          <Fragment key={id}>
            <Text variant="label">{id}</Text>
            {paragraphs.map((paragraph, index) => (
              <Text key={index} variant="small" color="muted">
                {paragraph}
              </Text>
            ))}
          </Fragment>
        ))}
      </View>
    </Dialog>
  );
};

const look = StyleSheet.create({
  prose: {gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
});
