/** Text in one of the app's type styles. Right-to-left content aligns to the right. */
import { StyleSheet, Text, type TextProps } from 'react-native';
import { Typography } from '../../constants/theme';
import { isRightToLeft } from '../../domain/display/textDirection';
import type { ColorToken } from '../../domain/display/theme';
import { useTheme } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof Typography;
  color?: ColorToken;
}

export const getDirectionStyle = (content: unknown) =>
  typeof content === 'string' && isRightToLeft(content) ? styles.rightToLeft : null;

export const AppText = ({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) => {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        getDirectionStyle(textProps.children),
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...Typography,
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
