import { useNavigation } from '@react-navigation/native';
import Drum from 'lucide-react-native/icons/drum';
import { styled } from 'styled-components/native';
import { featureColors, spacing } from '../../constants/theme.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { glassSurface } from '../common/Card.js';
import { IconDisc } from '../common/IconDisc.js';
import { PressSpring } from '../common/PressSpring.js';
import { Touchable } from '../common/Touchable.js';
import { Strong } from '../common/typography.js';

const TILES = [{ label: 'Kits', route: 'Kits', icon: Drum, color: featureColors.kits }];

export function FeatureTiles() {
  const navigation = useNavigation();
  const { isTablet } = useLayoutSize();
  return (
    <Grid>
      {TILES.map(({ label, route, icon, color }) => (
        <PressSpring key={route} style={isTablet ? QUARTER_STYLE : HALF_STYLE}>
          {(pressHandlers) => (
            <Tile
              $isTablet={isTablet}
              onPress={() => navigation.navigate(route)}
              {...pressHandlers}
            >
              <IconDisc icon={icon} color={color} size={isTablet ? 64 : 48} />
              <Strong numberOfLines={1}>{label}</Strong>
            </Tile>
          )}
        </PressSpring>
      ))}
    </Grid>
  );
}

const HALF_STYLE = { flexBasis: '40%', flexGrow: 1 };
const QUARTER_STYLE = { flexBasis: '22%', flexGrow: 1 };

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.gap}px;
`;

const Tile = styled(Touchable)`
  ${glassSurface}
  flex-direction: ${({ $isTablet }) => ($isTablet ? 'column' : 'row')};
  align-items: center;
  gap: ${spacing.gap}px;
  padding: ${({ $isTablet }) => ($isTablet ? spacing.xxl : 20)}px ${spacing.gap}px;
`;
