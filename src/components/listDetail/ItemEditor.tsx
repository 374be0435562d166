/** A row while its text is being edited, with the actions on its item. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Size, Spacing } from '../../constants/theme';
import { hasLineBreak, isTooLong, joinLines } from '../../domain/listDetail/itemEntry';
import { useEditorExit } from '../../hooks/listDetail/useEditorExit';
import { useItemEditing } from '../../hooks/listDetail/useItemEditing';
import { useViewState } from '../../hooks/listDetail/useListView';
import { useMoveToList } from '../../hooks/listDetail/useMoveToList';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Chip, IconButton } from '../common';
import { ItemTextInput } from './ItemTextInput';
import { LengthError } from './LengthError';
import { useRowStyles } from './rowStyles';

interface ItemEditorProps {
  itemId: string;
  checkbox: ReactNode;
  onDelete(itemId: string): void;
}

export const ItemEditor = ({ itemId, checkbox, onDelete }: ItemEditorProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { changeEditText, finishEdit } = useItemEditing();
  const openMoveMenu = useMoveToList(itemId);
  const focusHandlers = useEditorExit(itemId);
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const text = useViewState(state => state.edit?.text ?? '');

  return (
    <View {...focusHandlers} style={styles.editor}>
      <View style={styles.inputLine}>
        {checkbox}
        <ItemTextInput
          autoFocus
          label={t('listDetail.item.field')}
          value={text}
          returnKeyType="done"
          scrollEnabled={false}
          onChangeText={nextText =>
            changeEditText(hasLineBreak(nextText) ? joinLines(nextText) : nextText)
          }
          onSubmit={finishEdit}
          style={styles.input}
        />
        <IconButton
          label={t('listDetail.item.done')}
          icon="checkmark"
          color="accent"
          onPress={finishEdit}
          style={rowStyles.handle}
        />
      </View>
      <View style={styles.footer}>
        {isTooLong(text) && <LengthError text={text} />}
        <View style={styles.actions}>
          <Chip
            label={t('listDetail.moveToList.title')}
            icon="arrow-redo-outline"
            onPress={openMoveMenu}
          />
          <Chip
            label={t('common.delete')}
            icon="trash-outline"
            color={colors.danger}
            onPress={() => onDelete(itemId)}
          />
        </View>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  editor: { backgroundColor: colors.accentTint },
  inputLine: { flexDirection: 'row', minHeight: Size.button },
  input: { flex: 1, paddingHorizontal: 0, paddingTop: Spacing.md, paddingBottom: Spacing.md },
  footer: { gap: Spacing.xs, paddingHorizontal: Spacing.md, paddingBottom: Spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Spacing.sm,
    marginRight: -Spacing.smd,
  },
}));
