import { uniq } from 'es-toolkit';
import { getComparisonKey } from '../../../contract/text';
import { DEFAULT_CATEGORY_ICON } from '../../constants/categoryIcons';
import { DEFAULT_COLOR, PALETTE } from '../../constants/palette';
import type { Category, Checklist } from '../../types/records';
import { createCategoryRecord, getCategoryIndex } from '../categories';
import { getRemainingCapacity } from '../limits';
import { createListRecord, isActiveList } from '../lists';
import { getLeadingSortIndex, getTrailingSortIndex, SORT_GAP } from '../order';
import { isLive } from '../records';
import { createWarnings } from './drafts';
import type { ListPreview, ListsPlan, PlanContext, StagedList } from './types';

/** Coprime with the palette size, so all colours are used and consecutive ones differ clearly. */
const PALETTE_STRIDE = 5;

const getCategoryColor = (categoryIndex: number): string =>
  (PALETTE[(categoryIndex * PALETTE_STRIDE) % PALETTE.length] ?? DEFAULT_COLOR).light;

/** Returns a function that finds the category with a name, or creates one in the next colour. */
const createCategoryResolver = ({ categories, now, createId }: PlanContext) => {
  const { visibleCategories } = getCategoryIndex(categories);
  const categoriesByName = new Map(
    visibleCategories.map(category => [getComparisonKey(category.name), category]),
  );
  const createCategory = (name: string) =>
    createCategoryRecord(
      { name, icon: DEFAULT_CATEGORY_ICON, color: getCategoryColor(categoriesByName.size) },
      { id: createId(), sortIndex: getTrailingSortIndex(categoriesByName.values()), now },
    );
  return (name: string): Category => {
    const category = categoriesByName.get(getComparisonKey(name)) ?? createCategory(name);
    categoriesByName.set(getComparisonKey(name), category);
    return category;
  };
};

/** Previews every list, but plans records only for the lists and items within the free limits. */
export const planStagedLists = (stagedLists: StagedList[], context: PlanContext): ListsPlan => {
  const { isPro, now, settings } = context;
  const storedLists = Array.from(context.lists.values());
  const storedTitles = new Set(
    storedLists.filter(isLive).map(list => getComparisonKey(list.title)),
  );
  const firstSortIndex = getLeadingSortIndex(storedLists) - stagedLists.length * SORT_GAP;
  const itemCapacity = getRemainingCapacity('items', 0, isPro);
  const listCapacity = getRemainingCapacity(
    'lists',
    storedLists.filter(isActiveList).length,
    isPro,
  );
  const excessLists = new Set(stagedLists.filter(list => !list.isArchived).slice(listCapacity));
  const resolveCategory = createCategoryResolver(context);

  const plans = stagedLists.map((staged, index) => {
    const { id, title, note, categoryName, isArchived, items } = staged;
    const category = categoryName ? resolveCategory(categoryName) : null;
    const list: Checklist = {
      ...createListRecord(
        { title, note, categoryId: category?.id, style: settings.defaultStyle },
        { id, source: 'manual', sortIndex: firstSortIndex + index * SORT_GAP, now },
      ),
      status: isArchived ? 'archived' : 'active',
    };
    const isExcess = excessLists.has(staged);
    const warnings = [
      ...createWarnings('overListLimit', isExcess),
      ...createWarnings('overItemLimit', !isExcess && Math.max(0, items.length - itemCapacity)),
      ...createWarnings('duplicateTitle', storedTitles.has(getComparisonKey(title))),
      ...staged.warnings,
    ];
    const preview: ListPreview = {
      id,
      title,
      category,
      change: 'created',
      isArchived,
      items,
      warnings,
    };
    return { list, category, items, isExcess, preview };
  });

  const acceptedPlans = plans.filter(plan => !plan.isExcess);
  return {
    previews: plans.map(plan => plan.preview),
    records: {
      categories: uniq(acceptedPlans.flatMap(plan => plan.category ?? [])).filter(
        category => !context.categories.has(category.id),
      ),
      checklists: acceptedPlans.map(plan => plan.list),
      items: acceptedPlans.flatMap(plan => plan.items.slice(0, itemCapacity)),
    },
  };
};
