/** Imports lists from picked files, in three steps: choose, read and preview. */
import { ImportIntro } from '../components/transfer/ImportIntro';
import { ImportPreview } from '../components/transfer/ImportPreview';
import { ImportProgress } from '../components/transfer/ImportProgress';
import { useImportSource } from '../hooks/transfer/useImportSource';

export const ImportScreen = () => {
  const { source, isReading, progressPercent, chooseFiles, cancelReading } = useImportSource();

  if (isReading) {
    return <ImportProgress percent={progressPercent} onCancel={cancelReading} />;
  }
  return source ? (
    <ImportPreview source={source} onChooseFiles={chooseFiles} />
  ) : (
    <ImportIntro onChooseFiles={chooseFiles} />
  );
};
