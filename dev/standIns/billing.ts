import { addMonths } from 'date-fns/addMonths';
import { PRODUCT_IDS } from '../../contract/products';
import { DEFAULT_SUBSCRIPTION_DETAILS } from '../../src/domain/pro/subscription';
import type { Billing } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import type { Product, StoreEntitlement } from '../../src/types/billing';
import { createDevReceipt } from '../server/devReceipt';
import type { StandInStore } from './standInState';

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.annual, plan: 'annual', displayPrice: '$19.99' },
  { id: PRODUCT_IDS.monthly, plan: 'monthly', displayPrice: '$2.99' },
];

/**
 * How the store answers, until the mode is changed again. In `restorable`, the account has a
 * subscription that this device learns of only by restoring.
 */
export const STORE_MODES = [
  'normal',
  'cancelled',
  'pending',
  'failed',
  'noProducts',
  'unreachable',
  'restorable',
] as const;
type StoreMode = (typeof STORE_MODES)[number];

export interface BillingState {
  mode: StoreMode;
  entitlement: StoreEntitlement;
}

export const INITIAL_BILLING_STATE: BillingState = {
  mode: 'normal',
  entitlement: { ...DEFAULT_SUBSCRIPTION_DETAILS, isPro: false, productId: null, expiresAt: null },
};

/** An App Store with two fixed products, which grants or ends Pro on command. */
export const createStandInBilling = (store: StandInStore, clock: Clock) => {
  const getState = () => store.getState().billing;
  const updateState = (patch: Partial<BillingState>) =>
    store.setState({ billing: { ...getState(), ...patch } });
  const updateEntitlement = (patch: Partial<StoreEntitlement>) =>
    updateState({ entitlement: { ...getState().entitlement, ...patch } });
  const createReceipt = () => createDevReceipt(store.getState().installId);

  const throwInModes = (...modes: StoreMode[]) => {
    if (modes.includes(getState().mode)) {
      throw new Error(`Store request failed in mode "${getState().mode}".`);
    }
  };

  const grantProduct = (productId: string) =>
    updateEntitlement({
      isPro: true,
      productId,
      expiresAt: addMonths(
        clock.getTime(),
        productId === PRODUCT_IDS.annual ? 12 : 1,
      ).toISOString(),
      willRenew: true,
      isInGracePeriod: false,
      receipt: createReceipt(),
    });

  const billing: Billing = {
    getProducts: async () => {
      throwInModes('unreachable');
      return getState().mode === 'noProducts' ? [] : PRODUCTS;
    },
    purchase: async productId => {
      throwInModes('unreachable', 'failed');
      const { mode } = getState();
      if (mode === 'cancelled' || mode === 'pending') {
        return mode;
      }
      grantProduct(productId);
      return 'purchased';
    },
    restore: async () => {
      throwInModes('unreachable', 'failed');
      const { mode, entitlement } = getState();
      if (mode === 'cancelled') {
        return 'cancelled';
      }
      if (entitlement.isPro) {
        updateEntitlement({ receipt: createReceipt() });
      } else if (mode === 'restorable') {
        grantProduct(PRODUCT_IDS.annual);
      }
      return 'completed';
    },
    getEntitlement: async () => {
      throwInModes('unreachable');
      return getState().entitlement;
    },
    showManageSubscriptions: async () => throwInModes('unreachable'),
    subscribe: listener =>
      store.subscribe((state, previousState) => {
        if (state.billing.entitlement !== previousState.billing.entitlement) {
          listener();
        }
      }),
  };

  const commands = {
    grant: async () => grantProduct(PRODUCT_IDS.monthly),
    lapse: async () => updateEntitlement(INITIAL_BILLING_STATE.entitlement),
    cancelRenewal: async () => updateEntitlement({ willRenew: false }),
    startGracePeriod: async () => updateEntitlement({ isInGracePeriod: true }),
    /** Makes the server refuse the receipt until purchases are restored. */
    invalidateReceipt: async () => updateEntitlement({ receipt: 'invalid-receipt' }),
    setMode: async (mode: StoreMode) => updateState({ mode }),
  };

  return { billing, commands };
};
