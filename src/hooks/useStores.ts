import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Stores } from '../stores/createStores';
import type { LibraryState } from '../stores/types';
import type { Settings } from '../types/settings';
import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

export const useStores = (): Stores => useRequiredContext(StoresContext, 'StoresContext');

export const useLibrary = <Slice>(selectSlice: (state: LibraryState) => Slice): Slice =>
  useStore(useStores().library, selectSlice);

export const useSetting = <Key extends keyof Settings>(key: Key): Settings[Key] =>
  useStore(useStores().settings, settings => settings[key]);

export const useIsPro = (): boolean => useStore(useStores().entitlement, ({ isPro }) => isPro);
