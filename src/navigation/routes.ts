import type { StackScreenProps } from '@react-navigation/stack';
import type { Generation, GenerationInput } from '../domain/ai/generation';
import type { FreeLimit } from '../types/billing';

export type PaywallReason = FreeLimit | 'ai' | 'export' | 'import' | 'sync' | 'upgrade';

export type RouteParams = {
  Home: undefined;
  /** Edits `listId` if given; otherwise creates a list in `categoryId`. */
  ListForm: { listId?: string; categoryId?: string | null };
  /** Scrolls to `itemId` if given. `isNew` focuses the add field. */
  ListDetail: { listId: string; itemId?: string; isNew?: boolean };
  /** Suggests more items for `listId` if given; otherwise generates a list in `categoryId`. */
  AiGenerate: { listId?: string; categoryId?: string | null };
  /** Shows the `generation` made from `input`. A new list is saved in `categoryId`. */
  AiPreview: { input: GenerationInput; generation: Generation; categoryId: string | null };
  Categories: undefined;
  Settings: undefined;
  Archived: undefined;
  RecentlyDeleted: undefined;
  /** `listId` identifies the full list when `reason` is `items`. */
  Paywall: { reason: PaywallReason; listId?: string };
  Privacy: undefined;
  /** Exports `listId` if given; otherwise all lists. */
  Export: { listId?: string };
  Import: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
