import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { RouteParams, ScreenProps } from '../navigation/routes';
import { useSheet, type ConfirmationRequest } from './useSheet';

/**
 * While `hasUnsavedInput` is true, leaving the screen asks first.
 * Returns a function that disables the guard, to call before navigating after a save.
 */
export const useLeaveGuard = (
  hasUnsavedInput: boolean,
  prompt?: Pick<ConfirmationRequest, 'title' | 'message'>,
): (() => void) => {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<keyof RouteParams>['navigation']>();
  const { openConfirmation } = useSheet();
  const isDisabledRef = useRef(false);

  // After a prevented back swipe, the stack would reopen the keyboard over the confirmation.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: Platform.OS === 'ios' && !hasUnsavedInput });
  }, [hasUnsavedInput, navigation]);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isDisabledRef.current) {
      leaveScreen();
      return;
    }
    openConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      onConfirm: leaveScreen,
      ...prompt,
    });
  });

  return () => {
    isDisabledRef.current = true;
  };
};
