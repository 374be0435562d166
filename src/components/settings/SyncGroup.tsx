/** Settings for iCloud sync: the switch, the current state and "Sync now". */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Spacing } from '../../constants/theme';
import { useProGate } from '../../hooks/useProGate';
import { useSetting, useStores } from '../../hooks/useStores';
import { useSyncDescription } from '../../hooks/useSyncDescription';
import { ActionRow, Button, Notice, Row, RowGroup, Spinner, SwitchRow } from '../common';

export const SyncGroup = () => {
  const { t } = useTranslation();
  const { sync } = useStores();
  const status = useStore(sync);
  const isEnabled = useSetting('syncEnabled');
  const { proBadge, runIfPro } = useProGate();
  const { statusText, lastSyncText } = useSyncDescription(status);

  const disableSync = () => sync.setSyncEnabled(false);
  const enableSync = () => runIfPro('sync', () => sync.setSyncEnabled(true));

  if (status.phase === 'unsupported') {
    return (
      <RowGroup title={t('sync.groupTitle')}>
        <Row icon="cloud-offline" title={t('sync.toggle')} subtitle={statusText} />
      </RowGroup>
    );
  }

  return (
    <RowGroup title={t('sync.groupTitle')}>
      <SwitchRow
        icon="cloud"
        title={t('sync.toggle')}
        subtitle={statusText}
        badge={proBadge}
        value={isEnabled}
        onValueChange={isEnabled ? disableSync : enableSync}
      />
      {status.phase === 'needsConfirmation' ? (
        <View style={styles.confirmation}>
          <Notice message={t(`sync.confirmations.${status.reason}`)} />
          <Button label={t('sync.confirmUpload')} onPress={sync.confirmUpload} />
          <Button label={t('sync.declineUpload')} variant="secondary" onPress={disableSync} />
        </View>
      ) : (
        <ActionRow
          icon="sync"
          title={t('sync.syncNow')}
          subtitle={
            isEnabled && status.phase !== 'idle' && status.phase !== 'syncing'
              ? lastSyncText
              : undefined
          }
          trailing={status.phase === 'syncing' ? <Spinner /> : null}
          isDisabled={!isEnabled}
          onPress={() => runIfPro('sync', sync.syncNow)}
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  confirmation: { gap: Spacing.sm, padding: Spacing.md },
});
