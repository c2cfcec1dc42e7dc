import { css, styled } from 'styled-components/native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { Fill } from './layout.js';
import { SectionHeading } from './typography.js';

/** A glass panel with an optional gold `title`, and an `accessory` control beside it. */
export function Card({ title, accessory, children, ...props }) {
  return (
    <Panel {...props}>
      {title && (
        <Heading $hasAccessory={Boolean(accessory)}>
          <Fill>
            <SectionHeading>{title}</SectionHeading>
          </Fill>
          {accessory}
        </Heading>
      )}
      {children}
    </Panel>
  );
}

export const glassSurface = css`
  border: 1px solid ${colors.border};
  border-radius: ${radii.lg}px;
  background-color: ${colors.card};
`;

const Panel = styled.View`
  ${glassSurface}
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
`;

// An accessory's 44 px touch target overlaps the padding instead of adding to it.
const Heading = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.gap}px;
  margin-top: ${({ $hasAccessory }) => ($hasAccessory ? -spacing.gap : 0)}px;
  margin-bottom: ${({ $hasAccessory }) => ($hasAccessory ? -spacing.sm : 0)}px;
`;
