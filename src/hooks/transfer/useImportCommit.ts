import { StackActions, useNavigation } from '@react-navigation/native';
import { attemptAsync } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import type { ImportSource } from '../../domain/import/types';
import { commitImport, type ImportScope } from '../../stores/transfer/importLists';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** Imports `source` and returns to Home with an Undo, or opens the Paywall at a free limit. */
export const useImportCommit = (source: ImportSource) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const services = useServices();
  // Stays set after a success, so that the buttons are inert while the screen closes.
  const [activeScope, setActiveScope] = useState<ImportScope | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const startImport = async (scope: ImportScope) => {
    setHasFailed(false);
    setActiveScope(scope);
    const [, result] = await attemptAsync(() => commitImport(stores, services, source, scope));
    if (!result) {
      setActiveScope(null);
      setHasFailed(true);
    } else if (result.isBlocked) {
      setActiveScope(null);
      navigation.navigate('Paywall', { reason: 'import' });
    } else {
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.popToTop());
      }
      showToast(t('transfer.import.done', { count: result.listCount }), result.undo);
    }
  };

  return { activeScope, hasFailed, startImport };
};
