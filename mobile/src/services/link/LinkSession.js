import { PADS } from '../../constants/pads.js';
import { decodeMessage } from '../protocol/messages.js';
import { CommandSender } from './CommandSender.js';
import { FirmwareSender } from './FirmwareSender.js';
import { KitChannel } from './KitChannel.js';
import { createLinkError } from './linkErrors.js';
import { PacketWriter } from './PacketWriter.js';
import { ResourceReader } from './ResourceReader.js';

const DUPLICATE_WINDOW = 256;

/** The protocol state of one connection. It routes incoming packets, and ends with the link. */
export class LinkSession {
  #connection;
  #writer;
  #emit;
  #recentEventKeys = new Set();
  #isClosed = false;

  constructor({ connection, clock, emit }) {
    const { mtu } = connection;
    const writer = new PacketWriter(connection);
    this.#connection = connection;
    this.#writer = writer;
    this.#emit = (type, event) => {
      if (!this.#isClosed) emit(type, event);
    };
    this.reader = new ResourceReader({ clock, writer });
    this.commands = new CommandSender({ clock, writer });
    this.kit = new KitChannel({
      clock,
      writer,
      mtu,
      reader: this.reader,
      commands: this.commands,
      emit: this.#emit,
    });
    this.firmware = new FirmwareSender({ clock, writer, mtu });
  }

  handlePacket(packet) {
    const message = decodeMessage(packet);
    switch (message?.type) {
      case 'chunk':
        return this.reader.handleChunk(message);
      case 'report':
        return this.kit.mirror.handleReport(message);
      case 'status':
        return this.kit.mirror.handleRevision(message.revision);
      case 'result':
        return this.commands.handleResult(message);
      case 'firmwareProgress':
        return this.firmware.handleProgress(message);
      case 'hit':
        return this.#publishHit(message);
      case 'beat':
        return this.#publishBeat(message);
    }
  }

  close() {
    this.#isClosed = true;
    const error = createLinkError('disconnected', 'The connection closed');
    this.#writer.close();
    this.kit.changes.close();
    this.commands.close(error);
    this.reader.close(error);
    this.firmware.close(error);
    return this.#connection.disconnect();
  }

  #publishHit({ hitId, padIndex, velocity, atMs, isAudition }) {
    if (this.#isDuplicate(`hit ${hitId}`)) return;
    this.#emit('hit', { padId: PADS[padIndex].id, velocity, atMs, isAudition: isAudition === 1 });
  }

  #publishBeat({ runId, beatIndex, atMs, tempoBpm, isMuted }) {
    if (this.#isDuplicate(`beat ${runId} ${beatIndex}`)) return;
    this.#emit('beat', { runId, beatIndex, atMs, tempoBpm, isMuted: isMuted === 1 });
  }

  #isDuplicate(eventKey) {
    if (this.#recentEventKeys.has(eventKey)) return true;
    this.#recentEventKeys.add(eventKey);
    if (this.#recentEventKeys.size > DUPLICATE_WINDOW) {
      const [oldestKey] = this.#recentEventKeys;
      this.#recentEventKeys.delete(oldestKey);
    }
    return false;
  }
}
