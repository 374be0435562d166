/** The small uppercase heading above a group of rows. */
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface CaptionProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export const Caption = ({ title, style }: CaptionProps) => (
  <AppText
    role="heading"
    aria-level={2}
    variant="overline"
    color="secondary"
    style={[styles.caption, style]}
  >
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  caption: { paddingHorizontal: Spacing.md, paddingBottom: Spacing.sm },
});
