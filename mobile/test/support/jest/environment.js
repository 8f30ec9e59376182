const http = require("node:http");
const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const axios = require("axios");
const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

const canvasKit = loadCanvasKit();

// Babel can keep a worker busy for so long that the server closes an idle connection without the worker noticing.
http.globalAgent = new http.Agent({ keepAlive: false });

// Hands tests two things that load only outside Jest's React Native sandbox: real HTTP, and Skia's drawing engine.
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHttpAdapter = axios.getAdapter("http");
    this.global.CanvasKit = await canvasKit;
  }
};
