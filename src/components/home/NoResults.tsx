/** The empty state of a search. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { Button, EmptyState, Spinner } from '../common';

interface NoResultsProps {
  query: string;
  /** True while some lists have not been searched yet. */
  isLoading: boolean;
  /** Given when a category filter narrows the search. */
  onClearFilter?(): void;
}

export const NoResults = ({ query, isLoading, onClearFilter }: NoResultsProps) => {
  const { t } = useTranslation();
  if (isLoading) {
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('home.noResultsTitle')}
      hint={t('home.noResultsHint', { query })}
    >
      {onClearFilter && (
        <Button variant="secondary" label={t('home.searchAllCategories')} onPress={onClearFilter} />
      )}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  loading: { padding: Spacing.xxl },
});
