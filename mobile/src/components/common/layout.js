import { styled } from 'styled-components/native';
import { sizes, spacing } from '../../constants/theme.js';

/** The `contentContainerStyle` of a screen's list or scroll view: one centred column. */
export const COLUMN_STYLE = {
  flexGrow: 1,
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
  paddingHorizontal: spacing.md,
  paddingBottom: spacing.md,
};

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = spacing.sm }) => $gap}px;
`;

export const Column = styled.View`
  gap: ${({ $gap = spacing.gap }) => $gap}px;
`;

/** Side-by-side children of equal height, such as a tablet's panes. */
export const Panes = styled.View`
  flex-direction: row;
  gap: ${spacing.gap}px;
`;

/** Takes the remaining space of its row or column. */
export const FILL_STYLE = { flex: 1 };

/** Adds the remaining space to the size of its content. */
export const GROW_STYLE = { flexGrow: 1 };

export const Fill = styled.View`
  flex: 1;
`;

export const Dot = styled.View`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ $color }) => $color};
`;
