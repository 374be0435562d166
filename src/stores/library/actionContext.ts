import type { Services } from '../../services';
import type { Entitlement } from '../../types/billing';
import type { Settings } from '../../types/settings';
import type { LibraryStore, ReadonlyStore } from '../types';
import type { CommitEdit } from './commitEdit';

/** The dependencies of the list, item and category actions. */
export interface ActionContext extends Pick<Services, 'clock' | 'idGenerator'> {
  library: Pick<LibraryStore, 'getState' | 'loadItems'>;
  commitEdit: CommitEdit;
  entitlement: ReadonlyStore<Entitlement>;
  settings: ReadonlyStore<Settings>;
}
