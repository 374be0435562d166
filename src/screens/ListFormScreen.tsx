/** Creates a list, or edits an existing list's title, category, style and note. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LENGTH } from '../../contract/limits';
import { CategoryPicker } from '../components/categories/CategoryPicker';
import { ActionScreen, Button, SwitchRow, TextField } from '../components/common';
import { StylePicker } from '../components/lists/StylePicker';
import { TitleField } from '../components/lists/TitleField';
import { Spacing } from '../constants/theme';
import { useListForm } from '../hooks/useListForm';
import type { ScreenProps } from '../navigation/routes';

export const ListFormScreen = (props: ScreenProps<'ListForm'>) => {
  const { t } = useTranslation();
  const { fields, isNew, isSubmitted, updateFields, saveList } = useListForm(props);

  return (
    <ActionScreen
      title={t(isNew ? 'lists.form.newTitle' : 'lists.form.editTitle')}
      leading="close"
      footer={<Button label={t('common.save')} onPress={saveList} />}
    >
      <TitleField
        value={fields.title}
        placeholder={t('lists.form.titlePlaceholder')}
        autoFocus={isNew}
        isSubmitted={isSubmitted}
        onChangeText={title => updateFields({ title })}
        onSubmitEditing={saveList}
      />
      <CategoryPicker
        value={fields.categoryId}
        onChange={categoryId => updateFields({ categoryId })}
      />
      <StylePicker
        label={t('lists.form.style')}
        value={fields.style}
        onChange={style => updateFields({ style })}
      />
      <View style={styles.fullWidth}>
        <SwitchRow
          icon="arrow-down"
          title={t('lists.form.sinkCompleted')}
          value={fields.sinkCompleted}
          onValueChange={sinkCompleted => updateFields({ sinkCompleted })}
        />
      </View>
      <TextField
        multiline
        label={t('lists.form.note')}
        placeholder={t('lists.form.notePlaceholder')}
        value={fields.note}
        maxGraphemes={MAX_LENGTH.note}
        onChangeText={note => updateFields({ note })}
      />
    </ActionScreen>
  );
};

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -Spacing.md },
});
