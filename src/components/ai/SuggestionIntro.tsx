/** Names the list that Suggest more extends, and says what is sent and how many items still fit. */
import { useTranslation } from 'react-i18next';
import { AI_LIMITS } from '../../../contract/ai';
import { getRemainingCapacity } from '../../domain/limits';
import { useIsPro, useLibrary } from '../../hooks/useStores';
import type { Checklist } from '../../types/records';
import { Headline, Notice } from '../common';

/** Below this capacity a typical result is cut, which the user learns before spending on it. */
const LOW_CAPACITY_THRESHOLD = 10;

interface SuggestionIntroProps {
  list: Checklist;
}

export const SuggestionIntro = ({ list }: SuggestionIntroProps) => {
  const { t } = useTranslation();
  const itemCount = useLibrary(state => state.progressByListId.get(list.id)?.totalCount ?? 0);
  const capacity = getRemainingCapacity('items', itemCount, useIsPro());
  const sentCount = Math.min(itemCount, AI_LIMITS.maxExistingItems);
  return (
    <>
      <Headline variant="title" title={list.title} message={t('ai.suggest.hint')} />
      <Notice icon="paper-plane" message={t('ai.suggest.sentItems', { count: sentCount })} />
      {capacity < LOW_CAPACITY_THRESHOLD && (
        <Notice message={t('ai.suggest.capacity', { count: capacity })} />
      )}
    </>
  );
};
