import { colors } from '../../constants/theme.js';
import { Overline } from '../common/typography.js';

export function ListHeading({ children }) {
  return (
    <Overline role="heading" aria-level={2} $color={colors.accent}>
      {children}
    </Overline>
  );
}
