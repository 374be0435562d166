/** A line of small text after an icon. */
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { ColorToken } from '../../domain/display/theme';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { AppText, Icon } from '../common';

interface DetailLineProps {
  icon: IconName;
  color: ColorToken;
  text: string;
  numberOfLines?: number;
}

export const DetailLine = ({ icon, color, text, numberOfLines }: DetailLineProps) => {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} color={colors[color]} size={16} />
      </View>
      <AppText variant="detail" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: Spacing.sm },
  icon: { paddingTop: Spacing.xxs },
  text: { flex: 1 },
});
