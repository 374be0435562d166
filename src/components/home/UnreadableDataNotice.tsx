/** Tells the user that some stored data was preserved but could not be opened. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Spacing } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import { Notice } from '../common';

export const UnreadableDataNotice = () => {
  const { t } = useTranslation();
  const unreadableData = useStore(useStores().persistence, status => status.unreadableData);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!unreadableData || isDismissed) {
    return null;
  }
  return (
    <Notice
      message={t(`storage.${unreadableData}`)}
      action={{ label: t('common.dismiss'), onPress: () => setIsDismissed(true) }}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: Spacing.md, marginTop: Spacing.smd },
});
