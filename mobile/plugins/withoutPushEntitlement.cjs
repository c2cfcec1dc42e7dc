const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement, which local notifications do not need and a personal Apple team
 * cannot sign. Mods run in reverse order, so app.json lists this before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
