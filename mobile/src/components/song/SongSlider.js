import { useSongField } from '../../hooks/stageStores.js';
import { SliderRow } from '../controls/SliderRow.js';

/** A SliderRow bound to one `field` of a SongDraft. */
export function SongSlider({ draft, field, ...rowProps }) {
  const { value, setValue } = useSongField(draft, field);
  return <SliderRow value={value} onChange={setValue} {...rowProps} />;
}
