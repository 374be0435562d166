import type { Category, Checklist, Item } from '../../src/types/records';
import type { SyncDevice } from '../helpers/data/SyncDevice';
import { selectByIndex } from './selectByIndex';
import type { EditStep } from './syncHistory';
import type { SyncModel } from './SyncModel';

/** Matches each text that a simulated user types. No text is typed twice. */
export const TEXT_PATTERN = /text-\d+-\d+/g;

/** Performs edits on one device through the real actions, and logs their intent in the model. */
export class SimulatedUser {
  private textCount = 0;
  private undoLastDeletion: (() => void) | null = null;

  constructor(
    private readonly device: SyncDevice,
    private readonly deviceIndex: number,
    private readonly model: SyncModel,
  ) {}

  performEdit(step: EditStep): void {
    const { checklists, categories } = this.device.getRecords();
    // Counting from the oldest list makes the devices choose the same one more often.
    const list = selectByIndex(checklists.reverse(), step.listIndex);
    const item = list && selectByIndex(this.device.getItems(list.id), step.itemIndex);
    const liveCategories = categories.filter(({ deletedAt }) => deletedAt === null);
    const category = selectByIndex(liveCategories, step.listIndex);

    switch (step.action) {
      case 'createList':
        return this.createList();
      case 'renameList':
        return list && this.renameList(list);
      case 'deleteList':
        return list && this.deleteList(list);
      case 'restoreList':
        return list && this.restoreList(list);
      case 'addItem':
        return list && this.logCreations(() => this.device.addItem(list.id, this.createText()));
      case 'renameItem':
        return item && this.renameItem(item);
      case 'toggleItem':
        return item && this.toggleItem(item);
      case 'reorderItem':
        return item && this.moveItemToTop(item);
      case 'deleteItem':
        return item && this.deleteItem(item);
      case 'undoItemDeletion':
        return this.undoLastDeletion?.();
      case 'createCategory':
        return this.logCreations(() => this.device.createCategory(this.createText()));
      case 'renameCategory':
        return category && this.renameCategory(category);
      case 'deleteCategory':
        return category && this.deleteCategory(category);
    }
  }

  createList(): void {
    this.logCreations(() =>
      this.device.createList(this.createText(), [this.createText(), this.createText()]),
    );
  }

  discardUndo(): void {
    this.undoLastDeletion = null;
  }

  private createText(): string {
    this.textCount += 1;
    return `text-${this.deviceIndex}-${this.textCount}`;
  }

  private logEdit<Value extends Category | Checklist | Item>(
    base: Value,
    change: Partial<Value> | 'delete',
  ): void {
    const visibleItemIds = this.device.getItems(base.id).map(item => item.id);
    this.model.logEdit(this.deviceIndex, this.device.clock.getTime(), base, change, visibleItemIds);
  }

  private logCreations(createRecords: () => void): void {
    const getAllRecords = () => {
      const { categories, checklists, items } = this.device.getRecords();
      return [...categories, ...checklists, ...items];
    };
    const existingRecords = new Set(getAllRecords());
    createRecords();
    getAllRecords()
      .filter(record => !existingRecords.has(record))
      .forEach(record => this.model.logVersion(this.deviceIndex, record));
  }

  private findCurrentItem({ id }: Item): Item | undefined {
    return this.device.getRecords().items.find(item => item.id === id);
  }

  private renameList(list: Checklist): void {
    const title = this.createText();
    this.logEdit(list, { title });
    this.device.stores.lists.updateList(list.id, { title });
  }

  private deleteList(list: Checklist): void {
    if (list.deletedAt === null) {
      this.logEdit(list, 'delete');
      this.device.stores.lists.deleteList(list.id);
    }
  }

  private restoreList(list: Checklist): void {
    if (list.deletedAt !== null) {
      this.logEdit(list, { deletedAt: null });
      this.device.stores.lists.restoreList(list.id);
    }
  }

  private renameItem(item: Item): void {
    const text = this.createText();
    this.logEdit(item, { text });
    this.device.stores.items.setItemText(item.checklistId, item.id, text);
  }

  private toggleItem(item: Item): void {
    const doneAt = item.done ? null : new Date(this.device.clock.getTime()).toISOString();
    this.logEdit(item, { done: !item.done, doneAt });
    this.device.stores.items.toggleItem(item.checklistId, item.id);
  }

  private moveItemToTop(item: Item): void {
    this.device.stores.items.reorderItem(item.checklistId, item.id, null);
    const sortIndex = this.findCurrentItem(item)?.sortIndex;
    if (sortIndex !== item.sortIndex) {
      this.logEdit(item, { sortIndex });
    }
  }

  private deleteItem(item: Item): void {
    this.logEdit(item, 'delete');
    const undo = this.device.stores.items.deleteItem(item.checklistId, item.id);
    const deletedAt = this.findCurrentItem(item)?.deletedAt;
    this.undoLastDeletion = () => {
      const currentItem = this.findCurrentItem(item);
      if (currentItem && currentItem.deletedAt === deletedAt) {
        this.logEdit(currentItem, { deletedAt: null });
      }
      undo();
      this.discardUndo();
    };
  }

  private renameCategory(category: Category): void {
    const name = this.createText();
    this.logEdit(category, { name });
    this.device.stores.categories.saveCategory(category.id, { ...category, name });
  }

  private deleteCategory(category: Category): void {
    this.logEdit(category, 'delete');
    this.device.stores.categories.deleteCategory(category.id);
  }
}
