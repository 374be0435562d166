import { createContext, useEffect, type ReactNode } from 'react';
import type { IconName } from '../types/icon';
import { useRequiredContext } from './useRequiredContext';

export interface SheetRequest {
  title: string;
  content: ReactNode;
}

export interface MenuOption {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Short trailing tag, such as "Pro". */
  badge?: string;
  /** Runs as the menu closes. It may open another sheet. */
  onSelect(): void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

/** Controls the app's one bottom sheet. Opening a sheet replaces the current one. */
export interface SheetController {
  openSheet(request: SheetRequest): void;
  openMenu(title: string, options: MenuOption[]): void;
  openConfirmation(request: ConfirmationRequest): void;
  closeSheet(): void;
  setHasUnsavedInput(hasUnsavedInput: boolean): void;
}

export const SheetContext = createContext<SheetController | null>(null);

export const useSheet = (): SheetController => useRequiredContext(SheetContext, 'SheetContext');

/** For sheet content: while `hasUnsavedInput` is true, dismissing the sheet asks first. */
export const useSheetDismissGuard = (hasUnsavedInput: boolean): void => {
  const { setHasUnsavedInput } = useSheet();
  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
    return () => setHasUnsavedInput(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
};
