import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { Fill } from './layout.js';

/** A tablet's two panes. Each scrolls by itself and brings its own side padding. */
export function SplitView({ sidebar, children }) {
  return (
    <Split>
      <Sidebar>{sidebar}</Sidebar>
      <Fill>{children}</Fill>
    </Split>
  );
}

const Split = styled(Fill)`
  flex-direction: row;
`;

// The negative margin merges the two panes' paddings into one gutter.
const Sidebar = styled.View`
  width: 392px;
  margin-right: ${-spacing.md}px;
`;
