/** Sheet content that asks the user to confirm or cancel an action. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { ConfirmationRequest } from '../../hooks/useSheet';
import { AppText, Button } from '../common';
import { SheetBody } from './SheetBody';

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
    <SheetBody>
      <AppText color="secondary" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </SheetBody>
  );
};

const styles = StyleSheet.create({
  message: { paddingHorizontal: Spacing.xs, paddingBottom: Spacing.sm },
});
