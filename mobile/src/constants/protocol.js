// docs/protocol.md specifies every value in this file.

export const PROTOCOL_VERSION = 1;

export const SERVICE_UUID = '4c543900-7d1e-4b6a-9c52-8f3a6e0d21b4';
export const WRITE_CHARACTERISTIC_UUID = '4c543901-7d1e-4b6a-9c52-8f3a6e0d21b4';
export const NOTIFY_CHARACTERISTIC_UUID = '4c543902-7d1e-4b6a-9c52-8f3a6e0d21b4';

export const ATT_HEADER_BYTES = 3;
export const MAX_PACKET_BYTES = 244;

/** Readable resources. The module serves the lowest code first. */
export const RESOURCE = { identity: 0, state: 1, directory: 2, instruments: 3 };

export const RESULT = { ok: 0, stateMismatch: 1, wrongMode: 2, invalidImage: 3 };

/** The sequence number of a report that comes from the module's own panel. */
export const PANEL_SEQUENCE = 0;

export const SHA256_BYTES = 32;

/** How far past its contiguous offset the boot loader buffers firmware chunks. */
export const FIRMWARE_WINDOW_CHUNKS = 32;
