import { useServices } from '../contexts/ServicesContext.js';

/**
 * Returns `runAction(action, successMessage?)`, which shows a failure as a notice and resolves to
 * whether the action succeeded.
 */
export function useAction() {
  const { notices } = useServices();
  return async (action, successMessage) => {
    try {
      await action();
    } catch (error) {
      notices.showError(error);
      return false;
    }
    if (successMessage) notices.showInfo(successMessage);
    return true;
  };
}
