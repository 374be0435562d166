import { ai } from './ai';
import { categories } from './categories';
import { colors, common, crash, storage } from './common';
import { home } from './home';
import { listDetail } from './listDetail';
import { lists } from './lists';
import { privacy } from './privacy';
import { pro } from './pro';
import { settings } from './settings';
import { sync } from './sync';
import { transfer } from './transfer';

export const en = {
  ai,
  categories,
  colors,
  common,
  crash,
  home,
  listDetail,
  lists,
  privacy,
  pro,
  settings,
  storage,
  sync,
  transfer,
};
