import { Card } from '../common/Card.js';
import { ParameterToggle } from '../controls/ParameterToggle.js';

/** A card with its effect's switch. Blocks sit two abreast where there is room. */
export function EffectBlock({ title, switchId, children }) {
  return (
    <Card
      title={title}
      accessory={<ParameterToggle id={switchId} name={title} />}
      style={BLOCK_STYLE}
    >
      {children}
    </Card>
  );
}

const BLOCK_STYLE = { flexBasis: '45%', flexGrow: 1, minWidth: 288 };
