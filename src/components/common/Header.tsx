/** The theme-coloured bar at the top of every screen. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Size, Spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface HeaderAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

export interface HeaderProps {
  title: string;
  /** The control that leaves the screen. `none` is for the root screen, whose title is larger. */
  leading?: keyof typeof LEADING_ICONS | 'none';
  actions?: HeaderAction[];
}

export const Header = ({ title, leading = 'back', actions = [] }: HeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isRoot = leading === 'none';

  return (
    <View role="banner" style={[styles.header, { paddingTop: insets.top }]}>
      <Column style={styles.bar}>
        {!isRoot && (
          <IconButton
            label={t(`common.${leading}`)}
            icon={LEADING_ICONS[leading]}
            color="onHeader"
            onPress={() => navigation.goBack()}
          />
        )}
        <AppText
          role="heading"
          aria-level={1}
          variant={isRoot ? 'display' : 'header'}
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={isRoot ? styles.rootTitle : styles.title}
        >
          {title}
        </AppText>
        <View style={styles.actions}>
          {actions.map(action => (
            <IconButton key={action.label} color="onHeader" {...action} />
          ))}
        </View>
      </Column>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  header: { paddingHorizontal: Spacing.sm, backgroundColor: colors.header },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: Size.header,
    paddingVertical: (Size.header - Size.touchTarget) / 2,
  },
  title: { flex: 1, textAlign: 'center' },
  rootTitle: { flex: 1, marginLeft: Spacing.sm },
  actions: { flexDirection: 'row', minWidth: Size.touchTarget },
}));
