// Libraries that ship ES modules or Flow, which Jest can load only through Babel.
const UNCOMPILED_LIBRARIES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@reduxjs",
  "react-redux",
  "react-error-boundary",
  "immer",
  "lucide-react-native",
  "uuid"
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    testEnvironment: "<rootDir>/test/support/jest/environment.js",
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_LIBRARIES.join("|")})`, "/babel-preset/", "/plugin/"],
    moduleNameMapper: {
      // Metro bundles this library's source. Its prebuilt copy lacks the worklets, and logs an error for each row.
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      "^react-native-gesture-handler/jest-utils$": "react-native-gesture-handler/src/jestUtils"
    },
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@shopify/react-native-skia/jestSetup",
      "<rootDir>/test/support/jest/nativeLibraries.js",
      "<rootDir>/test/support/jest/shiftDate.js"
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/jest/failOnConsole.js"]
  };
}

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/support/jest/startBackend.js",
  globalTeardown: "<rootDir>/test/support/jest/stopBackend.js",
  // With a cold cache, a file's first test also waits for Babel to compile React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: "2GB"
};
