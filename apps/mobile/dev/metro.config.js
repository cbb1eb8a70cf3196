const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview serves the Lottie player's WebAssembly module as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
