import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import {
  exportLists,
  type ExportError,
  type ExportFormat,
} from '../../stores/transfer/exportLists';
import { useExclusiveTask } from '../useExclusiveTask';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** State and action of the Export screen, for the list `listId` or for all lists. */
export const useExport = (listId: string | undefined) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const services = useServices();
  const [format, setFormat] = useState<ExportFormat>('both');
  const { isRunning: isExporting, runTask } = useExclusiveTask();
  const [error, setError] = useState<ExportError | null>(null);

  const startExport = ({ allowsIncompleteData = false } = {}) =>
    runTask(async () => {
      setError(null);
      const result = await exportLists(stores, services, { listId, format, allowsIncompleteData });
      if (result === 'shared') {
        showToast(t('transfer.export.done'));
      } else if (result === 'proRequired') {
        navigation.navigate('Paywall', { reason: 'export' });
      } else if (result !== 'cancelled') {
        setError(result);
      }
    });

  return { format, setFormat, isExporting, error, startExport };
};
