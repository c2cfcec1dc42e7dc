import { styled } from 'styled-components/native';
import { PADS } from '../../constants/pads.js';
import { padColors } from '../../constants/theme.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Chip } from '../common/Chip.js';
import { FieldError } from '../common/FieldError.js';
import { Row } from '../common/layout.js';
import { Caption } from '../common/typography.js';

export function PadsCard({ padIds, error, onChange }) {
  function togglePad(padId) {
    onChange(padIds.includes(padId) ? padIds.filter((id) => id !== padId) : [...padIds, padId]);
  }

  const hasEveryPad = padIds.length === PADS.length;
  const selectionButton = (
    <Button
      variant="link"
      label={hasEveryPad ? 'Clear' : 'Select all'}
      onPress={() => onChange(hasEveryPad ? [] : PADS.map(({ id }) => id))}
    />
  );

  return (
    <Card title="Pads in use" accessory={selectionButton}>
      {error ? <FieldError message={error} /> : <Caption>Hits on other pads do not count.</Caption>}
      <Chips>
        {PADS.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            dotColor={padColors[id]}
            isSelected={padIds.includes(id)}
            onPress={() => togglePad(id)}
          />
        ))}
      </Chips>
    </Card>
  );
}

const Chips = styled(Row)`
  flex-wrap: wrap;
`;
