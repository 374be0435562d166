/** Takes the text from which the AI writes a new list, or suggests more for an existing one. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_LENGTH } from '../../contract/limits';
import { GenerationNotice } from '../components/ai/GenerationNotice';
import { QuotaLine } from '../components/ai/QuotaLine';
import { SuggestionIntro } from '../components/ai/SuggestionIntro';
import { CategoryPicker } from '../components/categories/CategoryPicker';
import { ActionScreen, AppText, Button, TextField } from '../components/common';
import { TitleField } from '../components/lists/TitleField';
import { useGenerateForm } from '../hooks/ai/useGenerateForm';
import { useProviderName } from '../hooks/ai/useProviderName';
import type { ScreenProps } from '../navigation/routes';

export const AiGenerateScreen = (props: ScreenProps<'AiGenerate'>) => {
  const { t } = useTranslation();
  const provider = useProviderName();
  const { fields, targetList, isSubmitted, generationState, updateFields, submitForm } =
    useGenerateForm(props);
  const { isGenerating } = generationState;

  return (
    <ActionScreen
      title={t(targetList ? 'ai.suggestTitle' : 'ai.generateTitle')}
      leading="close"
      notice={<GenerationNotice {...generationState} />}
      footer={
        <>
          <QuotaLine />
          <AppText variant="caption" color="secondary" style={styles.consent}>
            {t(targetList ? 'ai.suggest.consent' : 'ai.consent', { provider })}
          </AppText>
          <Button
            label={t('ai.generate')}
            icon="sparkles"
            isBusy={isGenerating}
            onPress={submitForm}
          />
        </>
      }
    >
      {targetList ? (
        <SuggestionIntro list={targetList} />
      ) : (
        <TitleField
          autoFocus
          value={fields.title}
          placeholder={t('ai.titlePlaceholder')}
          editable={!isGenerating}
          isSubmitted={isSubmitted}
          onChangeText={title => updateFields({ title })}
        />
      )}
      <TextField
        multiline
        label={t('ai.description')}
        placeholder={t('ai.descriptionPlaceholder')}
        value={fields.description}
        maxGraphemes={MAX_LENGTH.description}
        editable={!isGenerating}
        onChangeText={description => updateFields({ description })}
      />
      {!targetList && (
        <CategoryPicker
          value={fields.categoryId}
          onChange={categoryId => !isGenerating && updateFields({ categoryId })}
        />
      )}
    </ActionScreen>
  );
};

const styles = StyleSheet.create({
  consent: { textAlign: 'center' },
});
