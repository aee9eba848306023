import {View} from 'react-native';
import {Icon, type IconName} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {PRO_FEATURES, type ProFeature} from '../../services/proFeatures';
import {featureNames, featureTexts, messages} from './messages';

const ICONS: Record<ProFeature, IconName> = {
  advancedFields: 'profile',
  exif: 'picture',
  scopes: 'fund',
  measurements: 'dashboard',
  checks: 'file-done',
  stills: 'camera',
  exports: 'export',
  batch: 'table',
  differences: 'diff',
};

/** All that Pro gives, led by the feature whose lock was tapped. */
export const FeatureList = ({wanted}: {wanted?: ProFeature}) => {
  const t = useTranslate();
  const look = useLook();
  const others = PRO_FEATURES.filter(feature => feature !== wanted);
  return (
    <>
      <View role="list">
        {(wanted ? [wanted, ...others] : others).map(feature => (
          <View
            key={feature}
            accessible
            role="listitem"
            style={[look.row, feature === wanted && look.wanted]}>
            <Icon name={ICONS[feature]} size={22} color="accent" />
            <View style={look.words}>
              <Text variant="strong">{t(featureNames[feature]())}</Text>
              <Text variant="small" color="muted">
                {t(featureTexts[feature]())}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted" style={look.note}>
        {t(messages.staysFree())}
      </Text>
    </>
  );
};

const useLook = themedLook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
  wanted: {paddingVertical: 12, backgroundColor: colors.stripe},
  words: {flex: 1},
  note: {paddingTop: 12, paddingHorizontal: GUTTER},
}));
