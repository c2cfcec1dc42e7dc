import { createAccountServices } from './account/createAccountServices.js';
import { createFirmwareServices } from './firmware/createFirmwareServices.js';
import { CatalogService } from './kit/CatalogService.js';
import { DraftStore } from './kit/DraftStore.js';
import { EditBuffer } from './kit/EditBuffer.js';
import { KitCache } from './kit/KitCache.js';
import { KitEditor } from './kit/KitEditor.js';
import { PadClipboard } from './kit/PadClipboard.js';
import { PadSelection } from './kit/PadSelection.js';
import { SlotService } from './kit/SlotService.js';
import { SoundService } from './kit/SoundService.js';
import { ConnectionService } from './link/ConnectionService.js';
import { DiscoveryService } from './link/DiscoveryService.js';
import { ModuleLink } from './link/ModuleLink.js';
import { ModuleClick } from './ModuleClick.js';
import { NoticeService } from './NoticeService.js';
import { PreferenceService } from './PreferenceService.js';
import { createStageServices } from './stage/createStageServices.js';
import { RecordStore } from './storage/RecordStore.js';
import { ThrottledWriter } from './storage/ThrottledWriter.js';
import { UserData } from './storage/UserData.js';
import { createTrainingServices } from './training/createTrainingServices.js';

/** Builds every service on the device parts that an entry point hands in. */
export function createServices(device) {
  const { radio, storage, clock } = device;
  const notices = new NoticeService({ clock });
  const records = new RecordStore({ storage, onUnreadable: notices.showError });
  const writer = new ThrottledWriter({ records, clock, onError: notices.showError });
  const userData = new UserData({ records, clock });
  const preferences = new PreferenceService({ records, notices });

  const link = new ModuleLink({ radio, clock });
  const moduleClick = new ModuleClick({ link, notices });
  const discovery = new DiscoveryService({ radio });
  const connection = new ConnectionService({ link, records, notices, clock });

  const catalog = new CatalogService({ link, records, notices, clock });
  const drafts = new DraftStore({ records, writer });
  const buffer = new EditBuffer({ link, drafts, notices });
  const kitCache = new KitCache({ buffer, records, writer });
  const editor = new KitEditor({ buffer, drafts, notices });
  const slots = new SlotService({ link, buffer, history: editor.history });
  const padSelection = new PadSelection({ link, preferences, clock });
  const padClipboard = new PadClipboard({ buffer, editor });
  const sounds = new SoundService({ link, editor, preferences, clock });

  let isLoaded = false;

  /** Reads what the first screens need, once. It rejects if storage fails, and can be retried. */
  async function loadStoredData() {
    if (isLoaded) return;
    await Promise.all([preferences.load(), connection.load(), catalog.load(), drafts.load()]);
    await kitCache.load();
    isLoaded = true;
  }

  /** Android pauses timers in the background, so nothing may be left waiting on one. */
  function flushPendingWork() {
    link.flushParameters();
    writer.flush();
  }

  /** Drafts stay, and are offered again if the same module is paired later. */
  async function forgetModule() {
    await connection.forgetModule();
    buffer.clear();
    await catalog.clear();
  }

  const core = {
    device,
    notices,
    records,
    userData,
    preferences,
    link,
    moduleClick,
    discovery,
    connection,
    catalog,
    drafts,
    buffer,
    editor,
    slots,
    padSelection,
    padClipboard,
    sounds,
    loadStoredData,
    flushPendingWork,
    forgetModule,
  };
  return {
    ...core,
    ...createStageServices(core),
    ...createTrainingServices(core),
    ...createFirmwareServices(core),
    ...createAccountServices(core),
  };
}
