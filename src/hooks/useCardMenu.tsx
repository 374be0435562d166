import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveToCategoryMenu } from '../components/lists/MoveToCategoryMenu';
import { RenameForm } from '../components/lists/RenameForm';
import type { Checklist } from '../types/records';
import { useListCommands } from './useListCommands';
import { useSheet } from './useSheet';

/** Returns a function that opens the menu of a list's card. */
export const useCardMenu = () => {
  const { t } = useTranslation();
  const { openMenu, openSheet } = useSheet();
  const getListCommands = useListCommands();

  return useCallback(
    (list: Checklist) => {
      const commands = getListCommands(list);
      if (list.deletedAt) {
        openMenu(list.title, [commands.restore, commands.duplicate]);
        return;
      }
      openMenu(list.title, [
        commands.duplicate,
        {
          label: t('lists.rename'),
          icon: 'pencil-outline',
          onSelect: () =>
            openSheet({ title: t('lists.rename'), content: <RenameForm list={list} /> }),
        },
        {
          label: t('lists.moveToCategory'),
          icon: 'pricetag-outline',
          onSelect: () =>
            openSheet({
              title: t('lists.moveToCategory'),
              content: <MoveToCategoryMenu list={list} />,
            }),
        },
        list.status === 'archived' ? commands.unarchive : commands.archive,
        commands.delete,
      ]);
    },
    [getListCommands, openMenu, openSheet, t],
  );
};
