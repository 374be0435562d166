/**
 * Hosts the app's one bottom sheet. A single Modal serves all sheets, because iOS cannot present
 * a modal while another is being dismissed.
 */
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetContext, type SheetController, type SheetRequest } from '../../hooks/useSheet';
import { DoubleTapGuard } from '../common';
import { BottomSheet } from './BottomSheet';
import { Confirmation } from './Confirmation';
import { SheetBody } from './SheetBody';
import { SheetRow } from './SheetRow';

interface SheetState extends SheetRequest {
  /** Changes with each request, so that content never inherits the previous content's state. */
  contentKey: number;
  isOpen: boolean;
  isConfirmingDiscard: boolean;
}

interface SheetProviderProps {
  children: ReactNode;
}

export const SheetProvider = ({ children }: SheetProviderProps) => {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const hasUnsavedInputRef = useRef(false);

  const updateSheet = useCallback(
    (patch: Partial<SheetState>) => setSheet(current => current && { ...current, ...patch }),
    [],
  );
  const removeSheet = useCallback(() => setSheet(null), []);

  const controller = useMemo((): SheetController => {
    const closeSheet = () => updateSheet({ isOpen: false });
    const closeBefore = (action: () => void) => () => {
      closeSheet();
      action();
    };
    const openSheet = (request: SheetRequest) => {
      Keyboard.dismiss();
      setSheet(current => ({
        ...request,
        contentKey: (current?.contentKey ?? 0) + 1,
        isOpen: true,
        isConfirmingDiscard: false,
      }));
    };

    return {
      openSheet,
      closeSheet,
      openMenu: (title, options) =>
        openSheet({
          title,
          content: (
            <SheetBody>
              {options.map(option => (
                <SheetRow key={option.label} {...option} onSelect={closeBefore(option.onSelect)} />
              ))}
            </SheetBody>
          ),
        }),
      openConfirmation: ({ title, ...request }) =>
        openSheet({
          title,
          content: (
            <Confirmation
              {...request}
              onConfirm={closeBefore(request.onConfirm)}
              onCancel={closeSheet}
            />
          ),
        }),
      setHasUnsavedInput: hasUnsavedInput => {
        hasUnsavedInputRef.current = hasUnsavedInput;
      },
    };
  }, [updateSheet]);

  const handleDismissRequest = () => {
    Keyboard.dismiss();
    updateSheet(
      hasUnsavedInputRef.current
        ? { isConfirmingDiscard: !sheet?.isConfirmingDiscard }
        : { isOpen: false },
    );
  };

  const title = sheet?.isConfirmingDiscard ? t('common.discard.title') : (sheet?.title ?? '');

  return (
    <SheetContext value={controller}>
      {/* A collapsable view would re-parent every screen whenever `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={sheet?.isOpen} style={styles.fill}>
        {children}
      </View>
      {sheet && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={title}
          supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
          onRequestClose={handleDismissRequest}
        >
          <GestureHandlerRootView>
            <BottomSheet
              title={title}
              isOpen={sheet.isOpen}
              onDismissRequest={handleDismissRequest}
              onExited={removeSheet}
            >
              <View
                key={sheet.contentKey}
                style={sheet.isConfirmingDiscard ? styles.hidden : styles.content}
              >
                {sheet.content}
              </View>
              {sheet.isConfirmingDiscard && (
                <Confirmation
                  isDestructive
                  message={t('common.discard.message')}
                  confirmLabel={t('common.discard.confirm')}
                  cancelLabel={t('common.discard.cancel')}
                  onConfirm={controller.closeSheet}
                  onCancel={() => updateSheet({ isConfirmingDiscard: false })}
                />
              )}
            </BottomSheet>
            <DoubleTapGuard key={sheet.contentKey} />
          </GestureHandlerRootView>
        </Modal>
      )}
    </SheetContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexShrink: 1 },
  hidden: { display: 'none' },
});
