const { testEnvironment } = require('@react-native/jest-preset');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's test environment, with real Skia drawing through CanvasKit. */
module.exports = class DeviceEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
