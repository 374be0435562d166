import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import type { LimitedResult } from '../stores/types';
import type { Checklist } from '../types/records';
import type { MenuOption } from './useSheet';
import { useStores } from './useStores';

type ListCommand = 'duplicate' | 'archive' | 'unarchive' | 'delete' | 'restore';

/** Returns a function that builds a list's menu options, each with its toast, Undo and Paywall. */
export const useListCommands = (onDuplicated?: (copyId: string) => void) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lists } = useStores();

  return useCallback(
    ({ id, title, status }: Checklist): Record<ListCommand, MenuOption> => {
      const reportResult = ({ blockedBy }: LimitedResult<object>, successMessage: string) => {
        if (blockedBy) {
          navigation.navigate('Paywall', { reason: blockedBy });
        } else {
          showToast(successMessage);
        }
      };

      return {
        duplicate: {
          label: t('lists.duplicate'),
          icon: 'copy-outline',
          onSelect: () =>
            lists.duplicateList(id).then(
              result => {
                reportResult(result, t('lists.duplicated', { title }));
                if (!result.blockedBy) {
                  onDuplicated?.(result.listId);
                }
              },
              () => showToast(t('lists.duplicateFailed')),
            ),
        },
        archive: {
          label: t('lists.archive'),
          icon: 'archive-outline',
          onSelect: () => showToast(t('lists.archived', { title }), lists.archiveList(id)),
        },
        unarchive: {
          label: t('lists.unarchive'),
          icon: 'arrow-undo-outline',
          onSelect: () => reportResult(lists.unarchiveList(id), t('lists.unarchived', { title })),
        },
        delete: {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: () => showToast(t('lists.deleted', { title }), lists.deleteList(id)),
        },
        restore: {
          label: t('lists.restore'),
          icon: 'arrow-undo-outline',
          onSelect: () =>
            reportResult(
              lists.restoreList(id),
              t(status === 'archived' ? 'lists.restoredToArchive' : 'lists.restored', { title }),
            ),
        },
      };
    },
    [lists, navigation, onDuplicated, t],
  );
};
