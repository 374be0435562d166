/** An inline message, with an optional action. */
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Radius, Spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle', color: 'accent', role: 'status' },
  error: { icon: 'alert-circle', color: 'danger', role: 'alert' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export const Notice = ({ message, tone = 'info', icon, action, style }: NoticeProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role={TONES[tone].role} style={[styles.notice, styles[tone], style]}>
      <Icon name={icon ?? TONES[tone].icon} color={colors[TONES[tone].color]} size={20} />
      <View style={styles.content}>
        <AppText variant="detail">{message}</AppText>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  notice: { flexDirection: 'row', gap: Spacing.sm, padding: Spacing.smd, borderRadius: Radius.md },
  info: { backgroundColor: colors.accentTint },
  error: { backgroundColor: colors.dangerTint },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -Spacing.sm, marginBottom: -Spacing.smd },
}));
