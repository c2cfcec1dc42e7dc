import { Image } from 'react-native';
import { styled } from 'styled-components/native';
import logo from '../../../assets/logo.png';
import { colors, spacing } from '../../constants/theme.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { Body, Display, Headline } from '../common/typography.js';

export function Welcome() {
  const { isShort } = useLayoutSize();
  if (isShort)
    return (
      <Headline role="heading" $color={colors.accent} style={SHORT_STYLE}>
        Lugtone
      </Headline>
    );
  return (
    <Box>
      <Image aria-hidden source={logo} style={LOGO_STYLE} />
      <Display role="heading" $color={colors.accent}>
        Lugtone
      </Display>
      <Body $color={colors.textSoft} $isCentered>
        Pick sounds. Tune drums. Play.
      </Body>
    </Box>
  );
}

const SHORT_STYLE = { marginTop: spacing.md };
const LOGO_STYLE = { width: 96, height: 96 };

const Box = styled.View`
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.xl}px 0 ${spacing.lg}px;
`;
