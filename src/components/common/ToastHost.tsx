/** Shows transient notices above the footer and the keyboard. A new toast replaces the last. */
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Font, Radius, Shadow, Size, Spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Touchable } from './Touchable';

const NOTICE_DURATION_MS = 3500;
const UNDO_DURATION_MS = 5000;
/** Clears the floating button and a one-line footer. */
const BOTTOM_OFFSET = Spacing.lg + Size.floatingButton + Spacing.sm;

interface ToastCardProps {
  message: string;
  onUndo?: () => void;
}

/** Shows `message`, with an Undo button if `onUndo` is given. */
export const showToast = (message: string, onUndo?: () => void): void => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    props: { message, onUndo } satisfies ToastCardProps,
    visibilityTime: onUndo ? UNDO_DURATION_MS : NOTICE_DURATION_MS,
  });
};

const ToastCard = ({ message, onUndo }: ToastCardProps) => {
  const { t } = useTranslation();
  const styles = useStyles();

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
  const isMotionReduced = useReducedMotion();
  const styles = useStyles();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={styles.layer}
    >
      <Toast
        type="notice"
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={BOTTOM_OFFSET + insets.bottom}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 180 }}
      />
    </KeyboardStickyView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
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
