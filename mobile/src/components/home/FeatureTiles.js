import { useNavigation } from '@react-navigation/native';
import Cable from 'lucide-react-native/icons/cable';
import Drum from 'lucide-react-native/icons/drum';
import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';
import Settings from 'lucide-react-native/icons/settings';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import { styled } from 'styled-components/native';
import { featureColors, spacing } from '../../constants/theme.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { glassSurface } from '../common/Card.js';
import { IconDisc } from '../common/IconDisc.js';
import { PressSpring } from '../common/PressSpring.js';
import { Touchable } from '../common/Touchable.js';
import { Strong } from '../common/typography.js';

const TILES = [
  { label: 'Kits', route: 'Kits', icon: Drum, color: featureColors.kits },
  { label: 'Mixer', route: 'Mixer', icon: SlidersVertical, color: featureColors.mixer },
  { label: 'Effects', route: 'Effects', icon: Sparkles, color: featureColors.effects },
  { label: 'Training', route: 'Training', icon: Timer, color: featureColors.training },
  { label: 'Library', route: 'Library', icon: Library, color: featureColors.library },
  { label: 'On Stage', route: 'OnStage', icon: ListMusic, color: featureColors.stage },
  { label: 'Routing', route: 'Routing', icon: Cable, color: featureColors.routing },
  { label: 'Settings', route: 'Settings', icon: Settings, color: featureColors.settings },
];

export function FeatureTiles() {
  const navigation = useNavigation();
  const { isTablet, isShort } = useLayoutSize();
  const isLarge = isTablet && !isShort;
  return (
    <Grid>
      {TILES.map(({ label, route, icon, color }) => (
        <PressSpring key={route} style={isTablet ? QUARTER_STYLE : HALF_STYLE}>
          {(pressHandlers) => (
            <Tile $isLarge={isLarge} onPress={() => navigation.navigate(route)} {...pressHandlers}>
              <IconDisc icon={icon} color={color} size={isLarge ? 64 : 44} />
              <Strong style={LABEL_STYLE}>{label}</Strong>
            </Tile>
          )}
        </PressSpring>
      ))}
    </Grid>
  );
}

const LABEL_STYLE = { flexShrink: 1 };
const HALF_STYLE = { flexBasis: '40%', flexGrow: 1 };
const QUARTER_STYLE = { flexBasis: '22%', flexGrow: 1 };

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.gap}px;
`;

const Tile = styled(Touchable)`
  ${glassSurface}
  flex-direction: ${({ $isLarge }) => ($isLarge ? 'column' : 'row')};
  align-items: center;
  gap: ${spacing.gap}px;
  padding: ${({ $isLarge }) => ($isLarge ? spacing.xxl : 20)}px ${spacing.gap}px;
`;
