import { colors } from '../../constants/theme.js';
import { Card } from '../common/Card.js';
import { Fill, Panes } from '../common/layout.js';
import { Caption, Headline } from '../common/typography.js';

export function VersionCard({ installedVersion, availableVersion }) {
  return (
    <Card title="Version">
      <Panes>
        <Fill accessible>
          <Caption>Installed</Caption>
          <Headline>{installedVersion}</Headline>
        </Fill>
        {availableVersion && (
          <Fill accessible>
            <Caption>Available</Caption>
            <Headline $color={colors.value}>{availableVersion}</Headline>
          </Fill>
        )}
      </Panes>
    </Card>
  );
}
