/** Shows transient notices above the footer and the keyboard. A new toast replaces the last. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { Font, Radius, Shadow, Size, Spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Touchable } from './Touchable';

const DURATION_MS = 5000;
/** Moving a screen reader's focus to the Undo button takes longer than a tap. */
const SCREEN_READER_DURATION_MS = 20_000;
/** Clears the floating button. */
const MIN_BOTTOM_OFFSET = Spacing.lg + Size.floatingButton;

interface ToastCardProps {
  message: string;
  onUndo?: () => void;
}

const useFooterStore = create<{ footer: { height: number } | null }>(() => ({ footer: null }));

/** Keeps toasts above a footer of `height`. Returns a function that releases the space. */
export const reserveFooterSpace = (height: number): (() => void) => {
  const footer = { height };
  useFooterStore.setState({ footer });
  // The next screen may have reserved its own space already.
  return () =>
    useFooterStore.setState(state => (state.footer === footer ? { footer: null } : state));
};

/** False until the host mounts, and while a toast is visible. */
let isHostIdle = false;
let deferredMessage: string | null = null;

/** Shows `message`, with an Undo button if `onUndo` is given. */
export const showToast = (message: string, onUndo?: () => void): void => {
  isHostIdle = false;
  Toast.show({
    type: 'notice',
    props: { message, onUndo } satisfies ToastCardProps,
  });
};

/** For notices that no user action caused: waits for the visible toast, which may hold an Undo. */
export const showDeferredToast = (message: string): void => {
  if (isHostIdle) {
    showToast(message);
  } else {
    deferredMessage = message;
  }
};

const handleToastHide = () => {
  isHostIdle = true;
  if (deferredMessage) {
    showToast(deferredMessage);
    deferredMessage = null;
  }
};

const ToastCard = ({ message, onUndo }: ToastCardProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(onUndo ? t('common.undoAvailable', { message }) : message);

  const handleUndo = () => {
    Toast.hide();
    onUndo?.();
  };

  return (
    <Column>
      <View role="status" style={styles.card}>
        <AppText variant="detail" color="onToast" numberOfLines={3} style={styles.message}>
          {message}
        </AppText>
        {onUndo && (
          <Touchable label={t('common.undo')} onPress={handleUndo} style={styles.undoButton}>
            <AppText variant="detailStrong" color="accentOnToast" style={styles.undoLabel}>
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </View>
    </Column>
  );
};

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach its button.
  notice: ({ isVisible, props }: ToastConfigParams<ToastCardProps>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const footerHeight = useFooterStore(({ footer }) => footer?.height ?? 0);
  // Set on the layer, because the library reads `bottomOffset` only when a toast is shown.
  const bottom = Math.max(MIN_BOTTOM_OFFSET + insets.bottom, footerHeight);
  const isMotionReduced = useReducedMotion();
  const styles = useStyles();
  const { screenReader } = useServices();
  const [isScreenReaderOn, setIsScreenReaderOn] = useState(false);
  useEffect(() => screenReader.subscribe(setIsScreenReaderOn), [screenReader]);
  // Shows a message that a screen deferred before this host mounted.
  useEffect(handleToastHide, []);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={[styles.layer, { bottom }]}
    >
      <Toast
        type="notice"
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={Spacing.sm}
        visibilityTime={isScreenReaderOn ? SCREEN_READER_DURATION_MS : DURATION_MS}
        avoidKeyboard={false}
        onHide={handleToastHide}
        animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 180 }}
      />
    </KeyboardStickyView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  layer: StyleSheet.absoluteFill,
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: Spacing.md,
    borderRadius: Radius.md,
    backgroundColor: colors.toast,
    ...Shadow.medium,
  },
  message: { flex: 1, marginHorizontal: Spacing.md, marginVertical: Spacing.smd },
  undoButton: { justifyContent: 'center', paddingHorizontal: Spacing.md },
  undoLabel: { fontFamily: Font.semiBold },
}));
