import { Children } from 'react';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { Column, Fill, Panes } from '../common/layout.js';

/** Takes a share of the spare room, on top of the content's own size. */
export const GROW_STYLE = { flexGrow: 1 };

/** Fills the screen with its children: side by side on a tablet, and stacked on a phone. */
export function CardColumns({ children }) {
  const { isTablet } = useLayoutSize();
  if (!isTablet) return <Column style={GROW_STYLE}>{children}</Column>;
  return (
    <Panes style={GROW_STYLE}>
      {Children.map(children, (child) => (
        <Fill>{child}</Fill>
      ))}
    </Panes>
  );
}
