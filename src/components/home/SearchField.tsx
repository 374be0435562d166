/** Home's search field, with a clear button. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radius, Size, Spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppTextInput, Icon, IconButton } from '../common';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export const SearchField = ({ query, onChange }: SearchFieldProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color={colors.secondary} size={18} />
      <AppTextInput
        label={t('home.search')}
        placeholder={t('home.search')}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label={t('home.clearSearch')}
          icon="close-circle"
          iconSize={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: Spacing.md,
    marginTop: Spacing.md,
    paddingLeft: Spacing.md,
    borderRadius: Radius.md,
    backgroundColor: colors.inset,
  },
  input: { flex: 1, minHeight: Size.touchTarget, paddingHorizontal: Spacing.smd },
}));
