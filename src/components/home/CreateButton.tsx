/** The floating "+" button. */
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Radius, Shadow, Size, Spacing } from '../../constants/theme';
import { useSheet, type MenuOption } from '../../hooks/useSheet';
import { createStylesHook } from '../../hooks/useTheme';
import { IconButton } from '../common';

interface CreateButtonProps {
  options: MenuOption[];
}

export const CreateButton = ({ options }: CreateButtonProps) => {
  const { t } = useTranslation();
  const { openMenu } = useSheet();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <IconButton
      label={t('home.create')}
      icon="add"
      iconSize={32}
      color="onAccent"
      onPress={() => openMenu(t('home.create'), options)}
      style={[
        styles.button,
        { right: Spacing.lg + insets.right, bottom: Spacing.lg + insets.bottom },
      ]}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    width: Size.floatingButton,
    height: Size.floatingButton,
    borderRadius: Radius.pill,
    backgroundColor: colors.accent,
    ...Shadow.large,
  },
}));
