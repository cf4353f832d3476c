const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds: reminders are local notifications.
 * Changes apply in the reverse order of `plugins`, so this plugin is listed before that one.
 */
module.exports = (appConfig) =>
  withEntitlementsPlist(appConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
