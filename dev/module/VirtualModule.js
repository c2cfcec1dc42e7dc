import { MODULE_MODEL } from 'lugtone-mobile/src/constants/module.js';
import { PADS } from 'lugtone-mobile/src/constants/pads.js';
import { PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { PROTOCOL_VERSION, RESULT } from 'lugtone-mobile/src/constants/protocol.js';
import { snapValue } from 'lugtone-mobile/src/utils/ranges.js';
import mitt from 'mitt';
import { BootLoader } from './BootLoader.js';
import { ClickEngine } from './ClickEngine.js';
import { FlashMemory } from './FlashMemory.js';
import { INSTRUMENTS } from './instruments.js';
import { KitEngine } from './KitEngine.js';
import { ModuleConnection } from './ModuleConnection.js';

const RESTART_DELAY_MS = 300;

/** An LT-9 that follows docs/protocol.md. The app reaches it only through bytes. */
export class VirtualModule {
  /** For the sound and the panel: `change`, `kit`, `hit` and `beat`. */
  events = mitt();
  /** The image of the last successful firmware update. */
  installedImage = null;

  #clock;
  #poweredOnAt;
  #connection = null;
  #onHangUp = null;

  /** `saved` is the parsed result of `toJSON`. */
  constructor({
    clock,
    saved = {},
    instruments = INSTRUMENTS,
    model = MODULE_MODEL,
    protocolVersion = PROTOCOL_VERSION,
  }) {
    this.#clock = clock;
    this.#poweredOnAt = clock.now();
    this.instruments = instruments;
    this.model = model;
    this.protocolVersion = protocolVersion;
    this.flash = new FlashMemory(saved.flash);
    this.bootLoader = new BootLoader(saved.bootLoader);
    this.kits = new KitEngine(this.flash);
    Object.assign(this.kits.editBuffer, saved.editBuffer);
    this.click = new ClickEngine({
      clock,
      getUptimeMs: () => this.getUptimeMs(),
      onBeat: (beat) => {
        this.#connection?.sendMessage({ ...beat, type: 'beat', isMuted: Number(beat.isMuted) });
        this.events.emit('beat', beat);
      },
    });
  }

  getUptimeMs() {
    return Math.round(this.#clock.now() - this.#poweredOnAt);
  }

  /** Called by a radio. `onHangUp` tells it that the module ended the connection. */
  acceptConnection({ mtu, onPacketReady, onHangUp }) {
    this.#hangUp();
    this.#onHangUp = onHangUp;
    this.#connection = new ModuleConnection({
      module: this,
      clock: this.#clock,
      mtu,
      onPacketReady,
    });
    return this.#connection;
  }

  closeConnection() {
    this.#connection?.close();
    this.#connection = null;
    this.#onHangUp = null;
    this.bootLoader.dropEarlyChunks();
  }

  applyValue(id, value) {
    this.kits.setValue(id, value);
    this.events.emit('change', { atMs: this.getUptimeMs(), id, value });
  }

  /** Returns the result code. */
  executeCommand(command) {
    if (command.type === 'commitFirmware') return this.#commitFirmware();
    if (command.type !== 'beginFirmware' && this.bootLoader.isActive) return RESULT.wrongMode;
    switch (command.type) {
      case 'beginFirmware':
        this.click.stop();
        this.bootLoader.beginImage(command.sizeBytes);
        return RESULT.ok;
      case 'audition':
        this.strikePad(PADS[command.padIndex].id, command.velocity, { isAudition: true });
        return RESULT.ok;
      case 'startClick':
        this.click.start(command);
        return RESULT.ok;
      case 'stopClick':
        this.click.stop();
        this.click.tempoBpm = command.tempoBpm;
        return RESULT.ok;
      default: {
        const resultCode = this.kits.executeCommand(command);
        this.events.emit('kit');
        return resultCode;
      }
    }
  }

  strikePad(padId, velocity, { atMs = this.getUptimeMs(), isAudition = false } = {}) {
    if (this.bootLoader.isActive) return;
    this.#connection?.sendHit({ padId, velocity, atMs, isAudition });
    this.events.emit('hit', { padId, velocity, atMs, isAudition });
  }

  selectKitOnPanel(slot) {
    this.kits.loadKit(slot);
    this.#connection?.announceKitLoad();
    this.events.emit('kit');
  }

  setValueOnPanel(id, value) {
    this.applyValue(id, snapValue(PARAMETERS[id], value));
    this.#connection?.announcePanelEdit(id);
  }

  powerCycle() {
    this.#hangUp();
    this.click.stop();
    this.#poweredOnAt = this.#clock.now();
    this.kits = new KitEngine(this.flash);
    this.events.emit('kit');
  }

  toJSON() {
    return { flash: this.flash, bootLoader: this.bootLoader, editBuffer: this.kits.editBuffer };
  }

  #commitFirmware() {
    if (!this.bootLoader.isActive) return RESULT.wrongMode;
    const installed = this.bootLoader.commitImage();
    if (!installed) return RESULT.invalidImage;
    this.flash.firmwareVersion = installed.version;
    this.protocolVersion = PROTOCOL_VERSION;
    this.installedImage = installed.image;
    this.#clock.setTimeout(() => this.powerCycle(), RESTART_DELAY_MS);
    return RESULT.ok;
  }

  #hangUp() {
    const onHangUp = this.#onHangUp;
    this.closeConnection();
    onHangUp?.();
  }
}
