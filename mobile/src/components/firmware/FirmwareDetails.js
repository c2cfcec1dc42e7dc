import { colors } from '../../constants/theme.js';
import { useFirmwareCheck, useInstallation } from '../../hooks/firmwareStores.js';
import { isNewerVersion } from '../../utils/versions.js';
import { Card } from '../common/Card.js';
import { CardColumns } from '../common/CardColumns.js';
import { Column } from '../common/layout.js';
import { Body } from '../common/typography.js';
import { UpdateStatus } from './UpdateStatus.js';
import { VersionCard } from './VersionCard.js';

/** The update's status, then the versions and release notes. */
export function FirmwareDetails({ installedVersion, onDone }) {
  const latestRelease = useFirmwareCheck((check) => check.latestRelease);
  const release = useInstallation((installation) => installation.release) ?? latestRelease;
  const isNewer = isNewerVersion(release?.version, installedVersion);

  return (
    <CardColumns>
      <UpdateStatus onDone={onDone} />
      <Column>
        <VersionCard
          installedVersion={installedVersion}
          availableVersion={isNewer ? release.version : null}
        />
        {release?.notes ? (
          <Card title={`Release notes · ${release.version}`}>
            <Body $color={colors.textSoft}>{release.notes}</Body>
          </Card>
        ) : null}
      </Column>
    </CardColumns>
  );
}
