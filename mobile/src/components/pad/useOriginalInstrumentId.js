import { useState } from 'react';
import { useKit, useParameterValue } from '../../hooks/stores.js';

/** The instrument that the pad had when the screen opened, or when the kit last changed. */
export function useOriginalInstrumentId(padId) {
  const slot = useKit((kit) => kit.slot);
  const instrumentId = useParameterValue(`${padId}.instrumentId`);
  const [original, setOriginal] = useState({ slot, instrumentId });
  if (original.slot !== slot) setOriginal({ slot, instrumentId });
  return original.instrumentId;
}
