import { decodeMessage } from 'lugtone-mobile/src/services/protocol/messages.js';

/** Starts and connects the simulation, with a tap on the packets that pass from then on. */
export async function interceptPackets(simulation) {
  await simulation.startApp();
  const { radio, clock } = simulation;
  const connect = radio.connect.bind(radio);
  const sentMessages = [];
  const heldPackets = [];
  let heldTypes = [];
  let appListeners;

  function filterPacket(packet) {
    if (heldTypes.includes(decodeMessage(packet).type)) heldPackets.push(packet);
    else appListeners.onPacket(packet);
  }

  radio.connect = async (moduleId, listeners) => {
    appListeners = listeners;
    const connection = await connect(moduleId, { ...listeners, onPacket: filterPacket });
    const write = connection.write.bind(connection);
    connection.write = (packet) => {
      sentMessages.push({ ...decodeMessage(packet), atMs: clock.now() });
      return write(packet);
    };
    return connection;
  };
  await simulation.connect();
  await simulation.waitForCatalog();
  const handshakeMessageCount = sentMessages.length;

  return {
    getSent: (type) =>
      sentMessages.slice(handshakeMessageCount).filter((message) => message.type === type),
    deliverPacket: (packet) => appListeners.onPacket(packet),
    /** Keeps messages of these types from the app, and returns the array that collects them. */
    holdIncoming(...types) {
      heldTypes = types;
      return heldPackets;
    },
  };
}

/** Returns an array that collects each new value that the app shows for a parameter. */
export function recordValues(simulation, parameterId) {
  const shownValues = [];
  simulation.app.buffer.store.subscribe(({ values }, previousKit) => {
    if (values[parameterId] !== previousKit.values[parameterId])
      shownValues.push(values[parameterId]);
  });
  return shownValues;
}

/** Returns an array that collects the link's events of one type. */
export function recordEvents(simulation, eventType) {
  const events = [];
  simulation.app.link.subscribe(eventType, (event) => events.push(event));
  return events;
}
