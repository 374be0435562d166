/** The heading that opens a screen's content, with its supporting sentence. */
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface HeadlineProps {
  title: string;
  message: string;
  variant?: 'display' | 'title';
}

export const Headline = ({ title, message, variant = 'display' }: HeadlineProps) => (
  <View style={styles.headline}>
    <AppText role="heading" aria-level={2} variant={variant}>
      {title}
    </AppText>
    <AppText variant={variant === 'display' ? 'body' : 'detail'} color="secondary">
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  headline: { gap: Spacing.xs },
});
