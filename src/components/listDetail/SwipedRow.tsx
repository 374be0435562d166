/** Covers a row during a swipe: a copy of it slides over the Delete backdrop. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Spacing } from '../../constants/theme';
import { DELETE_DISTANCE } from '../../hooks/listDetail/useSwipeToDelete';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { Checklist } from '../../types/records';
import { AppText, Icon } from '../common';
import { RowCopy } from './RowCopy';

interface SwipedRowProps {
  itemId: string;
  list: Checklist;
  offsetX: SharedValue<number>;
}

export const SwipedRow = ({ itemId, list, offsetX }: SwipedRowProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const copyStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(-offsetX.get(), [0, DELETE_DISTANCE], [0.2, 1], 'clamp'),
  }));

  return (
    <View aria-hidden style={styles.backdrop}>
      <Animated.View style={[styles.action, actionStyle]}>
        <Icon name="trash-outline" color={colors.onAccent} size={18} />
        <AppText variant="detailStrong" color="onAccent">
          {t('common.delete')}
        </AppText>
      </Animated.View>
      <Animated.View style={copyStyle}>
        <RowCopy itemId={itemId} list={list} />
      </Animated.View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.danger,
  },
  action: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Spacing.xs,
    paddingRight: Spacing.md,
  },
}));
