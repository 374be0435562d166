/** Settings for the theme colour, light or dark appearance, and the default list style. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { useSetting, useStores } from '../../hooks/useStores';
import { APPEARANCES } from '../../types/settings';
import { Chip, ColorPicker, RadioGroup, RowGroup } from '../common';
import { StylePicker } from '../lists/StylePicker';

export const AppearanceGroup = () => {
  const { t } = useTranslation();
  const { settings } = useStores();
  const themeColor = useSetting('themeColor');
  const selectedAppearance = useSetting('appearance');
  const defaultStyle = useSetting('defaultStyle');

  return (
    <RowGroup title={t('settings.appearance')}>
      <View style={styles.controls}>
        <ColorPicker
          label={t('settings.themeColor')}
          value={themeColor}
          onChange={color => settings.updateState({ themeColor: color })}
        />
        <RadioGroup label={t('settings.appearance')}>
          {APPEARANCES.map(appearance => (
            <Chip
              key={appearance}
              label={t(`settings.appearances.${appearance}`)}
              isSelected={appearance === selectedAppearance}
              onPress={() => settings.updateState({ appearance })}
              style={styles.chip}
            />
          ))}
        </RadioGroup>
        <StylePicker
          label={t('settings.defaultStyle')}
          value={defaultStyle}
          onChange={style => settings.updateState({ defaultStyle: style })}
        />
      </View>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  controls: { gap: Spacing.smd, padding: Spacing.md },
  chip: { flexGrow: 1 },
});
