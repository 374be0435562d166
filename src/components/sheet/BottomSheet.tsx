/** The bottom sheet's scrim, panel, entry and exit animation, and drag-to-dismiss gesture. */
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Radius, Spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, IconButton } from '../common';

const ENTRY_SPRING = { duration: 220, dampingRatio: 1 };
const EXIT_TIMING = { duration: 150 };
const DISMISS_DISTANCE = 64;

interface BottomSheetProps {
  title: string;
  children: ReactNode;
  isOpen: boolean;
  onDismissRequest(): void;
  onExited(): void;
}

export const BottomSheet = ({
  title,
  children,
  isOpen,
  onDismissRequest,
  onExited,
}: BottomSheetProps) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(useSafeAreaFrame().height);

  useEffect(() => {
    if (isOpen) {
      openFraction.set(withSpring(1, ENTRY_SPRING));
      return;
    }
    openFraction.set(withTiming(0, EXIT_TIMING));
    const timerId = setTimeout(onExited, EXIT_TIMING.duration);
    return () => clearTimeout(timerId);
  }, [isOpen, onExited, openFraction]);

  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      dragOffset.set(withSpring(0, ENTRY_SPRING));
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismissRequest);
      }
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onDismissRequest}
      pointerEvents={isOpen ? 'auto' : 'none'}
      style={[styles.layer, { paddingTop: insets.top + Spacing.lg }]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismissRequest}
          style={styles.layer}
        />
      </Animated.View>
      <Column style={styles.shrinkable}>
        <Animated.View
          onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
          style={[styles.panel, { paddingBottom: Spacing.md + insets.bottom }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View>
              <View style={styles.handle} />
              <View style={styles.titleBar}>
                <AppText
                  role="heading"
                  aria-level={2}
                  variant="title"
                  numberOfLines={3}
                  style={styles.title}
                >
                  {title}
                </AppText>
                <IconButton
                  label={t('common.close')}
                  icon="close"
                  iconSize={22}
                  onPress={onDismissRequest}
                />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Column>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  layer: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: Radius.xl,
    borderTopRightRadius: Radius.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: Spacing.sm,
    borderRadius: Radius.pill,
    backgroundColor: colors.border,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.md + Spacing.xs,
    paddingRight: Spacing.sm,
    paddingVertical: Spacing.xs,
  },
  title: { flex: 1 },
}));
