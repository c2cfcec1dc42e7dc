import { AccountStore } from './AccountStore.js';
import { BackupFileStore } from './BackupFileStore.js';
import { BackupRecordStore } from './BackupRecordStore.js';
import { EventStore } from './EventStore.js';
import { FirmwareStore } from './FirmwareStore.js';
import { SignInCodeStore } from './SignInCodeStore.js';

export function createStores({ pool, fileStore }) {
  return {
    codes: new SignInCodeStore({ pool }),
    accounts: new AccountStore({ pool, fileStore }),
    backupRecords: new BackupRecordStore({ pool }),
    backupFiles: new BackupFileStore({ pool, fileStore }),
    firmware: new FirmwareStore({ pool, fileStore }),
    events: new EventStore({ pool }),
  };
}
