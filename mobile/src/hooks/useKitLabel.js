import { formatSlot } from '../utils/kitNames.js';
import { useCatalog } from './stores.js';

/** Names a song's kit: "012 Studio Maple", or "Kit 012" while no kit names have been read. */
export function useKitLabel(kitSlot) {
  const name = useCatalog(({ slots }) => slots[kitSlot - 1]?.name);
  if (kitSlot === null) return 'No kit';
  return name ? `${formatSlot(kitSlot)} ${name}` : `Kit ${formatSlot(kitSlot)}`;
}
