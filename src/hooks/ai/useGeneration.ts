import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Generation, GenerationError, GenerationInput } from '../../domain/ai/generation';
import { useExclusiveTask } from '../useExclusiveTask';
import { useStores } from '../useStores';

export interface GenerationState {
  isGenerating: boolean;
  error: GenerationError | null;
  setError(error: GenerationError | null): void;
  generateItems(input: GenerationInput, onGenerated: (generation: Generation) => void): void;
}

/**
 * Runs generations for a screen, one at a time. A free limit opens the Paywall. Leaving the screen
 * aborts the request, which the server then does not charge.
 */
export const useGeneration = (initialError: GenerationError | null = null): GenerationState => {
  const navigation = useNavigation();
  const { generator } = useStores();
  const { isRunning, runTask } = useExclusiveTask();
  const [error, setError] = useState(initialError);

  const generateItems: GenerationState['generateItems'] = (input, onGenerated) =>
    runTask(async signal => {
      // A screen stays mounted, and can be tapped, during the transition away from it.
      if (!navigation.isFocused()) {
        return;
      }
      Keyboard.dismiss();
      setError(null);
      const result = await generator.generateItems(input, signal);
      if (!navigation.isFocused()) {
        return;
      }
      if (result.status === 'generated') {
        onGenerated(result.generation);
      } else if (result.status === 'blocked') {
        navigation.navigate('Paywall', { reason: result.limit, listId: input.listId });
      } else {
        setError(result.error);
      }
    });

  return { isGenerating: isRunning, error, setError, generateItems };
};
