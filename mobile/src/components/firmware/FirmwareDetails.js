import { colors } from '../../constants/theme.js';
import { useFirmwareCheck, useInstallation } from '../../hooks/firmwareStores.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { isNewerVersion } from '../../utils/versions.js';
import { Card } from '../common/Card.js';
import { Column, Fill, Panes } from '../common/layout.js';
import { Body } from '../common/typography.js';
import { UpdateStatus } from './UpdateStatus.js';
import { VersionCard } from './VersionCard.js';

/** Versions, status and release notes. A tablet has the notes in a second pane. */
export function FirmwareDetails({ installedVersion, onDone }) {
  const { isTablet } = useLayoutSize();
  const latestRelease = useFirmwareCheck((check) => check.latestRelease);
  const release = useInstallation((installation) => installation.release) ?? latestRelease;
  const isNewer = isNewerVersion(release?.version, installedVersion);
  const [Layout, Pane] = isTablet ? [Panes, Fill] : [Column, Column];

  return (
    <Layout>
      <Pane>
        <Column>
          <UpdateStatus onDone={onDone} />
          <VersionCard
            installedVersion={installedVersion}
            availableVersion={isNewer ? release.version : null}
          />
        </Column>
      </Pane>
      {release?.notes ? (
        <Pane>
          <Card title={`Release notes · ${release.version}`}>
            <Body $color={colors.textSoft}>{release.notes}</Body>
          </Card>
        </Pane>
      ) : null}
    </Layout>
  );
}
