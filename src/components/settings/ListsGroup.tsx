/** Settings rows that lead to export, import, archived and deleted lists. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProGate } from '../../hooks/useProGate';
import { ActionRow, RowGroup } from '../common';

export const ListsGroup = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { proBadge, runIfPro } = useProGate();
  return (
    <RowGroup title={t('settings.yourLists')}>
      <ActionRow
        icon="share-outline"
        title={t('settings.exportAll')}
        badge={proBadge}
        onPress={() => runIfPro('export', () => navigation.navigate('Export', {}))}
      />
      <ActionRow
        icon="download-outline"
        title={t('settings.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <ActionRow
        icon="archive"
        title={t('lists.archiveScreen.title')}
        onPress={() => navigation.navigate('Archived')}
      />
      <ActionRow
        icon="trash"
        title={t('lists.deletedScreen.title')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </RowGroup>
  );
};
