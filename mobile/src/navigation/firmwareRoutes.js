export const FIRMWARE_ROUTES = [];
