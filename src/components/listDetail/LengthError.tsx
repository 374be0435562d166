/** Says that an item's text is over the length limit, and by how much. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LENGTH } from '../../../contract/limits';
import { countGraphemes } from '../../../contract/text';
import { Spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common';

interface LengthErrorProps {
  text: string;
}

export const LengthError = ({ text }: LengthErrorProps) => {
  const { t } = useTranslation();
  const message = t('common.tooLong', { maxLength: MAX_LENGTH.itemText });
  useAnnouncement(message);
  return (
    <View style={styles.line}>
      <AppText role="alert" variant="detail" color="danger" style={styles.message}>
        {message}
      </AppText>
      <AppText variant="detail" color="danger">
        {t('common.fraction', { value: countGraphemes(text.trim()), total: MAX_LENGTH.itemText })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: Spacing.md },
  message: { flex: 1 },
});
