import { CATEGORY_ICONS, DEFAULT_CATEGORY_ICON } from '../../constants/categoryIcons';
import type { IconName } from '../../types/icon';
import type { CategoryFields } from '../../types/records';
import type { Theme } from './theme';

/** Returns the icon and colour for a category, or for Uncategorized if `category` is null. */
export const getCategoryGlyph = (
  category: CategoryFields | null,
  theme: Theme,
): { icon: IconName; color: string } =>
  category
    ? {
        icon: CATEGORY_ICONS.find(icon => icon === category.icon) ?? DEFAULT_CATEGORY_ICON,
        color: theme.resolveColor(category.color),
      }
    : { icon: 'list', color: theme.colors.accent };
