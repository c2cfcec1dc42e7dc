import { Children } from 'react';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { Column, Fill, GROW_STYLE, Panes } from './layout.js';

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
