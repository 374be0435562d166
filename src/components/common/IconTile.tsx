/** A glyph on a rounded tile tinted with the glyph's colour. */
import { StyleSheet, View } from 'react-native';
import { Radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';

const GLYPH_SIZES = { row: 20, card: 24, hero: 52 } as const;

interface IconTileProps {
  icon: IconName;
  /** Defaults to the theme colour. */
  color?: string;
  size?: keyof typeof GLYPH_SIZES;
}

export const IconTile = ({ icon, color, size = 'row' }: IconTileProps) => {
  const theme = useTheme();
  const glyphColor = color ?? theme.colors.accent;
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: theme.getTint(glyphColor) }]}>
      <Icon name={icon} color={glyphColor} size={GLYPH_SIZES[size]} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  row: { width: 40, height: 40, borderRadius: Radius.md },
  card: { width: 48, height: 48, borderRadius: Radius.lg },
  hero: { width: 96, height: 96, borderRadius: Radius.xl + Radius.sm },
});
