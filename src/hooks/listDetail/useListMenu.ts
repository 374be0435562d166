import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';
import type { Undo } from '../../stores/types';
import type { Checklist } from '../../types/records';
import { useListCommands } from '../useListCommands';
import { useProGate } from '../useProGate';
import { useSheet, type MenuOption } from '../useSheet';
import { useStores } from '../useStores';
import { useItemEditing } from './useItemEditing';

/** Returns a function that opens the list menu. `closeList` runs before Archive and Delete. */
export const useListMenu = (list: Checklist, closeList: () => void): (() => void) => {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ListDetail'>['navigation']>();
  const { items, library } = useStores();
  const { openMenu } = useSheet();
  const { proBadge, runIfPro } = useProGate();
  const { finishEdit } = useItemEditing();
  const getListCommands = useListCommands(copyId =>
    navigation.replace('ListDetail', { listId: copyId }),
  );
  const listId = list.id;

  const changeTickedItems = (action: (listId: string) => Undo, result: 'unchecked' | 'cleared') => {
    const count = library.getState().progressByListId.get(listId)?.doneCount ?? 0;
    if (count === 0) {
      showToast(t('listDetail.menu.nothingTicked'));
    } else {
      showToast(t(`listDetail.menu.${result}`, { count }), action(listId));
    }
  };

  const suggestMore = () => {
    if (items.getRemainingCapacity(listId) === 0) {
      navigation.navigate('Paywall', { reason: 'items', listId });
    } else {
      navigation.navigate('AiGenerate', { listId });
    }
  };

  const getItemOptions = (): MenuOption[] => [
    {
      label: t('listDetail.menu.uncheckAll'),
      icon: 'refresh-outline',
      onSelect: () => changeTickedItems(items.uncheckAllItems, 'unchecked'),
    },
    {
      label: t('listDetail.menu.clearCompleted'),
      icon: 'checkmark-done-outline',
      onSelect: () => changeTickedItems(items.clearCompletedItems, 'cleared'),
    },
    {
      label: t('listDetail.menu.sort'),
      icon: 'swap-vertical-outline',
      onSelect: () => showToast(t('listDetail.menu.sorted'), items.sortItemsAlphabetically(listId)),
    },
    { label: t('listDetail.menu.suggestMore'), icon: 'sparkles-outline', onSelect: suggestMore },
  ];

  const closeBefore = (option: MenuOption): MenuOption => ({
    ...option,
    onSelect: () => {
      closeList();
      option.onSelect();
    },
  });

  return () => {
    const commands = getListCommands(list);
    if (list.deletedAt) {
      openMenu(list.title, [commands.restore, commands.duplicate]);
    } else if (finishEdit()) {
      openMenu(list.title, [
        ...(library.getState().itemsByListId.has(listId) ? getItemOptions() : []),
        commands.duplicate,
        {
          label: t('lists.form.editTitle'),
          icon: 'pencil-outline',
          onSelect: () => navigation.navigate('ListForm', { listId }),
        },
        {
          label: t('listDetail.menu.export'),
          icon: 'share-outline',
          badge: proBadge,
          onSelect: () => runIfPro('export', () => navigation.navigate('Export', { listId })),
        },
        list.status === 'archived' ? commands.unarchive : closeBefore(commands.archive),
        closeBefore(commands.delete),
      ]);
    }
  };
};
