import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isValidInput, type GenerationInput } from '../../domain/ai/generation';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSheet } from '../useSheet';
import { useIsPro, useStores } from '../useStores';
import { useGeneration } from './useGeneration';
import { useTargetList } from './useTargetList';

/** State and submit action of the form behind AI generate and Suggest more. */
export const useGenerateForm = ({ navigation, route }: ScreenProps<'AiGenerate'>) => {
  const { aiQuota } = useStores();
  const { closeSheet } = useSheet();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const targetList = useTargetList(route.params.listId);
  const generationState = useGeneration();
  const [fields, setFields] = useState({
    title: '',
    description: '',
    categoryId: route.params.categoryId ?? null,
  });
  const [isSubmitted, setIsSubmitted] = useState(false);

  const input: GenerationInput = {
    title: targetList?.title ?? fields.title.trim(),
    description: fields.description,
    listId: targetList?.id,
  };

  // Saving the Preview removes this screen from beneath it, which must not ask.
  useLeaveGuard(isFocused && (fields.title + fields.description).trim() !== '');

  useEffect(() => {
    if (isFocused && !isPro) {
      void aiQuota.refreshQuota();
    }
  }, [aiQuota, isFocused, isPro]);

  const submitForm = () => {
    setIsSubmitted(true);
    if (isValidInput(input)) {
      generationState.generateItems(input, generation => {
        // The reply can arrive while the leave confirmation is open.
        closeSheet();
        navigation.navigate('AiPreview', { input, generation, categoryId: fields.categoryId });
      });
    }
  };

  const updateFields = (patch: Partial<typeof fields>) =>
    setFields(current => ({ ...current, ...patch }));

  return { fields, targetList, isSubmitted, generationState, updateFields, submitForm };
};
