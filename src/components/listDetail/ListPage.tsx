/** An existing list: progress, rows and add field, or the state of loading them. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItemLoading } from '../../hooks/listDetail/useItemLoading';
import { useListMenu } from '../../hooks/listDetail/useListMenu';
import type { Checklist } from '../../types/records';
import { Button, EmptyState, Screen, Spinner } from '../common';
import { AddItemBar } from './AddItemBar';
import { ItemList } from './ItemList';
import { ListProgress } from './ListProgress';

interface ListPageProps {
  list: Checklist;
  isNew: boolean;
  /** Leaves the screen, before the list is archived or deleted. */
  onClose(): void;
}

export const ListPage = ({ list, isNew, onClose }: ListPageProps) => {
  const { t } = useTranslation();
  const { isLoaded, hasFailed, retryLoad } = useItemLoading(list.id);
  const openListMenu = useListMenu(list, onClose);

  return (
    <Screen
      title={list.title}
      actions={[{ label: t('lists.menu'), icon: 'ellipsis-horizontal', onPress: openListMenu }]}
      footer={isLoaded && list.deletedAt === null && <AddItemBar autoFocus={isNew} />}
    >
      <ListProgress listId={list.id} />
      {isLoaded && <ItemList list={list} />}
      {!isLoaded && !hasFailed && (
        <View style={styles.loading}>
          <Spinner size="large" />
        </View>
      )}
      {!isLoaded && hasFailed && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('listDetail.loadFailedTitle')}
          hint={t('storage.loadFailedHint')}
        >
          <Button label={t('common.retry')} onPress={retryLoad} />
        </EmptyState>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
