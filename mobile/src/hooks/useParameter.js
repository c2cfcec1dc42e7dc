import { useServices } from '../contexts/ServicesContext.js';
import { selectIsEditable } from '../services/kit/kitSelectors.js';
import { useKit, useParameterValue } from './stores.js';

/** What a control needs to show and edit one module parameter. */
export function useParameter(parameterId) {
  const { editor } = useServices();
  const value = useParameterValue(parameterId);
  const isEditable = useKit(selectIsEditable);
  const setValue = (nextValue) => editor.setValue(parameterId, nextValue);
  return { value, setValue, disabled: !isEditable };
}
