import { isEqual } from 'es-toolkit';
import { z, type ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';
import { decodeEnvelope, encodeEnvelope } from '../../domain/envelope';
import type { DocumentStore } from '../types';
import type { StoredValues } from './readValues';
import type { StorageContext } from './storageContext';
import type { Serializer } from './writeQueue';

/**
 * An unreadable copy is preserved and changes go to a new key, so a document can have several
 * copies. The readable one with the highest `revision` is opened.
 */
const copySchema = z.object({ revision: z.int(), state: z.looseObject({}) });

interface Document<State> {
  store: DocumentStore<State>;
  loadCopies(copies: StoredValues): void;
}

export const createDocument = <State extends object>(
  keyPrefix: string,
  schema: ZodType<State>,
  defaults: State,
  context: StorageContext,
): Document<State> => {
  const { setState, ...store } = createStore<State>(() => defaults);
  let storageKey: string | null = null;
  // Keeps the fields that `schema` does not know.
  let storedState: object = {};
  let revision = 0;
  // Collects the updates made before loading ends; null afterwards.
  let earlyPatch: Partial<State> | null = {};

  const serialize: Serializer = batch => {
    storageKey ??= context.createKey(keyPrefix);
    revision += 1;
    const state = { ...storedState, ...store.getState() };
    batch.values.set(storageKey, encodeEnvelope(JSON.stringify({ revision, state })));
  };

  const hasEffect = (state: State, patch: Partial<State>) =>
    !isEqual(state, { ...state, ...patch });

  const updateState = (patch: Partial<State>) => {
    if (earlyPatch) {
      earlyPatch = { ...earlyPatch, ...patch };
      setState(patch);
    } else if (hasEffect(store.getState(), patch)) {
      context.scheduleWrite(serialize);
      setState(patch);
    }
  };

  const loadCopies = (copies: StoredValues) => {
    let loadedState = defaults;
    copies.forEach((json, key) => {
      const copy = decodeEnvelope(json, copySchema);
      if (copy.error) {
        context.reportUnreadable(key, copy.error);
        return;
      }
      const parsedState = schema.safeParse({ ...defaults, ...copy.data.state });
      if (!parsedState.success) {
        context.reportUnreadable(key, 'corrupt');
      } else if (copy.data.revision > revision) {
        storageKey = key;
        storedState = copy.data.state;
        revision = copy.data.revision;
        loadedState = parsedState.data;
      }
    });
    const patch = earlyPatch ?? {};
    earlyPatch = null;
    if (hasEffect(loadedState, patch)) {
      context.scheduleWrite(serialize);
    }
    setState({ ...loadedState, ...patch });
  };

  return { store: { ...store, updateState }, loadCopies };
};
