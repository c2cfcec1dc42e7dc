import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext.js';

export const useAccount = (selector) => useStore(useServices().account.store, selector);
export const useBackup = (selector) => useStore(useServices().backup.store, selector);
export const useIsBackupBusy = () => useBackup(({ operation }) => operation !== null);
