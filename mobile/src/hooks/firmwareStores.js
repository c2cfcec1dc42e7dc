import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext.js';

export function useFirmwareCheck(selector) {
  return useStore(useServices().firmwareChecker.store, selector);
}

export function useInstallation(selector) {
  return useStore(useServices().firmwareInstaller.store, selector);
}
