/** One topic of the privacy statement. */
import { View } from 'react-native';
import { Radius, Shadow, Spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { AppText, IconTile } from '../common';

interface PrivacySectionProps {
  icon: IconName;
  title: string;
  paragraphs: readonly string[];
}

export const PrivacySection = ({ icon, title, paragraphs }: PrivacySectionProps) => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.titleLine}>
        <IconTile icon={icon} />
        <AppText role="heading" aria-level={3} variant="title" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} color="secondary">
          {paragraph}
        </AppText>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: Spacing.smd,
    padding: Spacing.md,
    borderRadius: Radius.md,
    backgroundColor: colors.surface,
    ...Shadow.small,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: Spacing.smd },
  title: { flex: 1 },
}));
