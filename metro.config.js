const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo's output holds hundreds of thousands of files, which Metro would otherwise crawl and watch.
const cargoOutputPattern = path.join(__dirname, 'server', 'target').replace(/\W/g, '\\$&');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${cargoOutputPattern}`),
].flat();

module.exports = config;
