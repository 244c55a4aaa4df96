import {useStore} from 'zustand';
import type {Settings} from '../../types/settings';
import {useVault} from './vaultContext';

export const useSetting = <Key extends keyof Settings>(
  key: Key,
): Settings[Key] => useStore(useVault().settings, settings => settings[key]);
