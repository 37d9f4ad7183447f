const ESM_ONLY_PACKAGES = [
  "@formatjs",
  "get-port",
  "kdbush",
  "p-timeout",
  "p-wait-for",
  "supercluster",
  "uuid",
];
const UNCOMPILED_NATIVE_PACKAGES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@rnmapbox",
  "@shopify",
  "expo",
  "react-native",
  "standard-navigation",
];

/** Matches every dependency whose name starts with none of packagePrefixes. */
function buildIgnorePattern(packagePrefixes) {
  return `/node_modules/(?!(${packagePrefixes.join("|")}))`;
}

const roots = ["<rootDir>/mobile", "<rootDir>/dev", "<rootDir>/scripts"];
const modulePathIgnorePatterns = ["/\\.data/", "<rootDir>/(mobile|dev)/dist/"];

function createNativeProject(platformName) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    roots,
    modulePathIgnorePatterns,
    testMatch: ["**/*.native.test.js"],
    // StatusBar clears its last immediate on unmount. Passing a fake one to the real clearImmediate
    // corrupts Node's counter, after which no immediate runs in that worker.
    fakeTimers: { doNotFake: ["setImmediate", "clearImmediate"] },
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/dev/jest/setupNativeMocks.js"],
    transformIgnorePatterns: [
      buildIgnorePattern([...UNCOMPILED_NATIVE_PACKAGES, ...ESM_ONLY_PACKAGES]),
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // The first render of a screen includes compiling its modules when the cache is cold.
  testTimeout: 120_000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: "100%",
  projects: [
    {
      displayName: "node",
      roots,
      modulePathIgnorePatterns,
      testMatch: ["**/*.test.js"],
      testPathIgnorePatterns: ["/node_modules/", "\\.native\\.test\\.js$"],
      transform: {
        "\\.js$": ["babel-jest", { caller: { name: "metro", platform: "web", isServer: true } }],
      },
      transformIgnorePatterns: [buildIgnorePattern(ESM_ONLY_PACKAGES)],
    },
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
