import { ScrollView } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { COLUMN_STYLE } from './layout.js';

/** A screen's scrolling column. `isWide` lifts the limit on its width. */
export function ScrollContent({ isWide = false, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isWide ? WIDE_STYLE : NARROW_STYLE}
      {...props}
    />
  );
}

const NARROW_STYLE = { ...COLUMN_STYLE, gap: spacing.gap };
const WIDE_STYLE = { ...NARROW_STYLE, maxWidth: '100%' };
