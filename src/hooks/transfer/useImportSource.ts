import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import type { ImportSource } from '../../domain/import/types';
import type { PickedFile } from '../../services/files';
import { readImportFiles } from '../../stores/transfer/readImportFiles';
import { useServices } from '../useServices';

/** Picks and reads files. Cancelling the picker or the reading keeps the previous `source`. */
export const useImportSource = () => {
  const { t } = useTranslation();
  const services = useServices();
  const [pendingFiles, setPendingFiles] = useState<PickedFile[]>([]);
  const [progressPercent, setProgressPercent] = useState(0);
  const [source, setSource] = useState<ImportSource | null>(null);

  useEffect(() => {
    if (pendingFiles.length === 0) {
      return;
    }
    const controller = new AbortController();
    readImportFiles(services, pendingFiles, {
      fallbackTitle: t('transfer.import.fallbackTitle'),
      onProgress: fraction => setProgressPercent(Math.floor(fraction * 100)),
      signal: controller.signal,
    }).then(
      newSource => {
        if (newSource) {
          setSource(newSource);
          setPendingFiles([]);
        }
      },
      () => {
        setPendingFiles([]);
        showToast(t('transfer.import.openFailed'));
      },
    );
    return () => controller.abort();
  }, [pendingFiles, services, t]);

  const chooseFiles = () => {
    setProgressPercent(0);
    services.files
      .pickFiles()
      .then(setPendingFiles, () => showToast(t('transfer.import.openFailed')));
  };

  return {
    source,
    isReading: pendingFiles.length > 0,
    progressPercent,
    chooseFiles,
    cancelReading: () => setPendingFiles([]),
  };
};
