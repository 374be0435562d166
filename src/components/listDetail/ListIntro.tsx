/** What precedes the rows: whether the list is archived or deleted, and its note. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { isActiveList } from '../../domain/lists';
import { useListCommands } from '../../hooks/useListCommands';
import type { Checklist } from '../../types/records';
import { AppText, Notice } from '../common';

interface ListIntroProps {
  list: Checklist;
}

const NOTICES = {
  archived: { message: 'listDetail.archivedNotice', icon: 'archive', command: 'unarchive' },
  deleted: { message: 'listDetail.deletedNotice', icon: 'trash', command: 'restore' },
} as const;

const StatusNotice = ({ list }: ListIntroProps) => {
  const { t } = useTranslation();
  const getListCommands = useListCommands();
  const { message, icon, command } = NOTICES[list.deletedAt ? 'deleted' : 'archived'];
  const { label, onSelect } = getListCommands(list)[command];
  return (
    <Notice
      message={t(message)}
      icon={icon}
      action={{ label, onPress: onSelect }}
      style={styles.block}
    />
  );
};

export const ListIntro = ({ list }: ListIntroProps) => (
  <>
    {!isActiveList(list) && <StatusNotice list={list} />}
    {list.note !== '' && (
      <AppText variant="detail" color="secondary" style={styles.block}>
        {list.note}
      </AppText>
    )}
  </>
);

const styles = StyleSheet.create({
  block: { marginHorizontal: Spacing.md, marginBottom: Spacing.md },
});
