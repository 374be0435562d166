/** Tells the user that changes are not yet stored, for as long as a failed write is pending. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Spacing } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import { Notice } from './Notice';

export const WriteErrorNotice = () => {
  const { t } = useTranslation();
  const { persistence } = useStores();
  const hasWriteError = useStore(persistence, status => status.hasWriteError);
  if (!hasWriteError) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={t('storage.writeFailed')}
      action={{ label: t('common.retry'), onPress: persistence.flushWrites }}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: Spacing.md, marginTop: Spacing.smd },
});
