/** A button that shows only a glyph. */
import { StyleSheet } from 'react-native';
import type { ColorToken } from '../../domain/display/theme';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorToken;
  iconSize?: number;
}

export const IconButton = ({
  icon,
  color = 'secondary',
  iconSize = 24,
  style,
  ...touchableProps
}: IconButtonProps) => {
  const { colors } = useTheme();
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} color={colors[color]} size={iconSize} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
