import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useKit } from '../../hooks/stores.js';
import { selectIsDirty } from '../../services/kit/kitSelectors.js';
import { formatSlot } from '../../utils/kitNames.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/layout.js';
import { Body, Headline, Overline, Small } from '../common/typography.js';

export function ActiveKitHero() {
  const navigation = useNavigation();
  const slot = useKit((kit) => kit.slot);
  const name = useKit((kit) => kit.name);
  const isDirty = useKit(selectIsDirty);
  const hasKit = slot !== null;

  return (
    <LinearGradient colors={colors.heroGradient} start={[0, 0]} end={[0.7, 1]} style={HERO_STYLE}>
      <Overline $color={colors.text}>
        {hasKit ? `Active kit · ${formatSlot(slot)}` : 'Active kit'}
      </Overline>
      <Headline>{hasKit ? name : 'No kit yet'}</Headline>
      {hasKit ? (
        <Row $gap={spacing.md}>
          <Button
            variant="inverse"
            label="Edit kit"
            onPress={() => navigation.navigate('KitEditor')}
          />
          {isDirty && <Small>Edited</Small>}
        </Row>
      ) : (
        <Body>Your kits appear here once the module has been paired.</Body>
      )}
    </LinearGradient>
  );
}

const HERO_STYLE = { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.xl };
