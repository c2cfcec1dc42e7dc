import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

/** Runs a form's `action`, one call at a time. `errorMessage` is the text of its last failure. */
export function useSubmission(action) {
  const { notices } = useServices();
  const [errorMessage, setErrorMessage] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  function showError(error) {
    if (error.userMessage) setErrorMessage(error.userMessage);
    else notices.showError(error);
  }

  async function submitForm() {
    if (isBusy) return;
    setIsBusy(true);
    setErrorMessage(null);
    await action().catch(showError);
    setIsBusy(false);
  }

  return { submitForm, isBusy, errorMessage };
}
