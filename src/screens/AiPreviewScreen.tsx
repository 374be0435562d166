/** Shows generated items to keep, drop or edit before they are saved. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GenerationNotice } from '../components/ai/GenerationNotice';
import { PreviewRow } from '../components/ai/PreviewRow';
import { QuotaLine } from '../components/ai/QuotaLine';
import { ActionScreen, Button, DoubleTapGuard, Headline, Notice } from '../components/common';
import { Spacing } from '../constants/theme';
import { usePreview } from '../hooks/ai/usePreview';
import { createStylesHook } from '../hooks/useTheme';
import type { ScreenProps } from '../navigation/routes';

export const AiPreviewScreen = (props: ScreenProps<'AiPreview'>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const preview = usePreview(props);
  const { items, keptCount, saveError, generationState } = preview;
  const { isGenerating } = generationState;
  const { title } = props.route.params.input;

  return (
    <ActionScreen
      title={t('ai.preview.title')}
      notice={
        saveError ? (
          <Notice tone="error" message={t(`ai.preview.errors.${saveError}`)} />
        ) : (
          <GenerationNotice {...generationState} />
        )
      }
      footer={
        <>
          <QuotaLine />
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('ai.preview.regenerate')}
              isBusy={isGenerating}
              onPress={preview.regenerateItems}
              style={styles.button}
            />
            <Button
              label={t(preview.isNewList ? 'ai.preview.createList' : 'ai.preview.addToList')}
              isDisabled={isGenerating}
              onPress={preview.saveItems}
              style={styles.button}
            />
            {!isGenerating && <DoubleTapGuard />}
          </View>
        </>
      }
    >
      <Headline
        variant="title"
        title={preview.isNewList ? title : t('ai.preview.suggestionsTitle', { title })}
        message={t('ai.preview.summary', { keptCount, totalCount: items.length })}
      />
      <View style={styles.rows}>
        {items.map((item, index) => (
          <PreviewRow
            key={item.generatedText}
            item={item}
            isDisabled={isGenerating}
            onChange={patch => preview.updateItem(index, patch)}
          />
        ))}
      </View>
    </ActionScreen>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  rows: { marginHorizontal: -Spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  button: { flexGrow: 1 },
}));
