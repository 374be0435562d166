import { createStore, type StoreApi } from 'zustand/vanilla';
import { uuidGenerator } from '../../src/services/idGenerator';
import { INITIAL_BILLING_STATE, type BillingState } from './billing';

/** Everything that one simulated device's stand-ins remember. It is plain JSON. */
export interface StandInState {
  installId: string;
  clockOffsetMs: number;
  billing: BillingState;
}

export type StandInStore = StoreApi<StandInState>;

export const createStandInStore = (savedState?: Partial<StandInState>): StandInStore =>
  createStore(() => ({
    installId: uuidGenerator.createId(),
    clockOffsetMs: 0,
    billing: INITIAL_BILLING_STATE,
    ...savedState,
  }));
