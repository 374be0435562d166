/** The metrics that a row shares with its editor and its moving copy, for each list style. */
import { Size, Spacing } from '../../constants/theme';
import { DRAG_HANDLE_WIDTH } from '../../hooks/listDetail/useDragToReorder';
import { createStylesHook } from '../../hooks/useTheme';

export const CHECK_MARKS = {
  plain: { shape: 'circle', size: 24 },
  numbered: { shape: 'square', size: 24 },
  compact: { shape: 'circle', size: 20 },
} as const;

export const HANDLE_ICON = { name: 'reorder-two-outline', size: 20 } as const;

export const useRowStyles = createStylesHook(({ colors }) => {
  const row = { flexDirection: 'row', backgroundColor: colors.surface } as const;
  const dividedRow = {
    ...row,
    minHeight: Size.button,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  };
  return {
    plain: dividedRow,
    numbered: dividedRow,
    compact: { ...row, minHeight: Size.touchTarget },
    checkbox: { width: DRAG_HANDLE_WIDTH, justifyContent: 'center', paddingLeft: Spacing.md },
    label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
    handle: { width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
  };
});
