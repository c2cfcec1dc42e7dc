export async function mountFirmwareServer() {}
