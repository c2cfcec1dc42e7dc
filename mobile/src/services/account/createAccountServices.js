import { AccountService } from './AccountService.js';
import { BackupService } from './BackupService.js';
import { DiagnosticsService } from './DiagnosticsService.js';

export function createAccountServices(core) {
  const account = new AccountService(core);
  const backup = new BackupService({ ...core, account });
  const diagnostics = new DiagnosticsService({ ...core, backup });
  return { account, backup, diagnostics };
}
