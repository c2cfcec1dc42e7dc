// Selectors over the state of EditBuffer.
import { countValues } from '../../utils/values.js';

export const selectIsEditable = (kit) => kit.isOnline && kit.activity !== 'loading';

export const selectEditCount = (kit) => countValues(kit.edits);

export const selectIsDirty = (kit) => selectEditCount(kit) > 0;

/** Whether Save and Compare are available. */
export const selectCanSave = (kit) => kit.isOnline && kit.activity === null && selectIsDirty(kit);
