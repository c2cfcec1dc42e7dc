import { styled } from 'styled-components/native';
import { colors } from '../../constants/theme.js';
import { Card } from '../common/Card.js';
import { Panes } from '../common/layout.js';
import { Caption, Headline } from '../common/typography.js';

export function VersionCard({ installedVersion, availableVersion }) {
  return (
    <Card title="Version">
      <Versions>
        <Version accessible>
          <Caption>Installed</Caption>
          <Headline>{installedVersion}</Headline>
        </Version>
        {availableVersion && (
          <Version accessible>
            <Caption>Available</Caption>
            <Headline $color={colors.value}>{availableVersion}</Headline>
          </Version>
        )}
      </Versions>
    </Card>
  );
}

// A long version, such as a pre-release, takes a row of its own.
const Versions = styled(Panes)`
  flex-wrap: wrap;
`;

const Version = styled.View`
  min-width: 45%;
  max-width: 100%;
`;
