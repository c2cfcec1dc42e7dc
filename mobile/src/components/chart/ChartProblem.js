import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { PasswordDialog } from './PasswordDialog.js';

const MESSAGES = {
  missing: 'This chart’s file is missing. Import it again, or restore your backup.',
  damaged: 'This chart is damaged and cannot be shown. Import another copy.',
  locked: 'This chart is locked with a password.',
  wrongPassword: 'That password did not open this chart.',
};

/** Takes the place of a chart that cannot be shown. `problem` is a key of MESSAGES. */
export function ChartProblem({ problem, onPassword }) {
  const dialogs = useDialogs();
  const needsPassword = problem === 'locked' || problem === 'wrongPassword';

  async function askForPassword() {
    const password = await dialogs.open(PasswordDialog, { title: 'Unlock chart' });
    if (password) onPassword(password);
  }

  return (
    <Box>
      {needsPassword ? (
        <Banner icon={Lock} message={MESSAGES[problem]}>
          <Button variant="link" label="Enter password" onPress={askForPassword} />
        </Banner>
      ) : (
        <Banner tone="error" icon={TriangleAlert} message={MESSAGES[problem]} />
      )}
    </Box>
  );
}

const Box = styled.View`
  flex: 1;
  align-self: center;
  justify-content: center;
  width: 100%;
  max-width: 440px;
  padding: 0 ${spacing.md}px;
`;
