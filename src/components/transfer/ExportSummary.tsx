/** Says what an export holds: one list, or all of them. */
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { getCategoryGlyph } from '../../domain/display/categoryGlyph';
import { useCategoryIndex } from '../../hooks/useCategoryIndex';
import { useLibrary } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import type { Checklist } from '../../types/records';
import { Row } from '../common';
import { joinDetails } from './joinDetails';
import { RowCard } from './RowCard';

interface ExportSummaryProps {
  lists: Checklist[];
  isSingleList: boolean;
}

export const ExportSummary = ({ lists, isSingleList }: ExportSummaryProps) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { findCategory } = useCategoryIndex();
  const itemCount = useLibrary(state =>
    sumBy(lists, list => state.progressByListId.get(list.id)?.totalCount ?? 0),
  );
  const itemsText = t('transfer.items', { count: itemCount });
  const archivedCount = lists.filter(list => list.status === 'archived').length;
  const singleList = isSingleList ? lists[0] : undefined;

  return (
    <RowCard>
      {singleList ? (
        <Row
          {...getCategoryGlyph(findCategory(singleList.categoryId), theme)}
          title={singleList.title}
          subtitle={itemsText}
        />
      ) : (
        <Row
          icon="albums"
          title={t('transfer.export.allLists')}
          subtitle={joinDetails(
            t('transfer.lists', { count: lists.length }),
            archivedCount > 0 && t('transfer.export.archived', { count: archivedCount }),
            itemsText,
          )}
        />
      )}
    </RowCard>
  );
};
