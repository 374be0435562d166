/** Sheet content that asks the user to confirm or cancel an action. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { ConfirmationRequest } from '../../hooks/useSheet';
import { AppText, Button } from '../common';

interface ConfirmationProps extends Omit<ConfirmationRequest, 'title'> {
  onCancel(): void;
}

export const Confirmation = ({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmationProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.content}>
      <AppText color="secondary" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </View>
  );
};

const styles = StyleSheet.create({
  content: { gap: Spacing.sm },
  message: { paddingHorizontal: Spacing.xs, paddingBottom: Spacing.sm },
});
