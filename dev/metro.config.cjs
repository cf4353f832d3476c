const appConfig = require('@stillspark/mobile/metro.config.cjs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Modules load in the same order as in the production app.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
