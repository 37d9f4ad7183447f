const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const globals = require("globals");

const TEST_FILES = ["**/*.test.js"];

/** Forbids imports of sourceNames from targetNames, both relative to mobile/src. */
function forbidImports(targetNames, sourceNames, message) {
  const toPath = (name) => `./mobile/src/${name}`;
  return { target: targetNames.map(toPath), from: sourceNames.map(toPath), message };
}

const UPWARD_MESSAGE =
  "Imports run one way: screens, then components, queries and actions, then sync, database and services, then domain.";
const UI_LAYERS = ["screens", "components", "navigation"];
const USE_CASE_LAYERS = ["queries", "actions"];
const DATA_LAYERS = ["sync", "database", "services"];

const IMPORT_ZONES = [
  { target: "./mobile", from: "./dev", message: "Nothing from dev/ may ship in the app." },
  {
    target: "./mobile/src/!(platform){,/**}",
    from: "./mobile/src/platform",
    message: "Only mobile/index.js imports the native adapters; call usePlatform().",
  },
  forbidImports(["components"], ["screens"], UPWARD_MESSAGE),
  forbidImports(USE_CASE_LAYERS, UI_LAYERS, UPWARD_MESSAGE),
  forbidImports(DATA_LAYERS, [...UI_LAYERS, ...USE_CASE_LAYERS, "context"], UPWARD_MESSAGE),
  forbidImports(["domain"], [...UI_LAYERS, ...USE_CASE_LAYERS, "context"], UPWARD_MESSAGE),
  forbidImports(["domain"], ["sync", "database"], UPWARD_MESSAGE),
  forbidImports(["domain"], ["services/*.js"], UPWARD_MESSAGE),
  forbidImports(UI_LAYERS, ["database"], "Read rows through a hook in queries/."),
  forbidImports(UI_LAYERS, ["services/*.js"], "Call the API through queries/ or actions/."),
];

const HERMES_MESSAGE = "Hermes lacks this API, although Node and Chromium have it.";
const MISSING_HERMES_PROPERTIES = [
  ...["RelativeTimeFormat", "ListFormat", "DisplayNames", "Locale", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { property: "toSorted" },
];
const HERMES_SYNTAX_RESTRICTIONS = [
  {
    selector:
      "MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray)$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]",
    message: "Hermes lacks iterator helpers; spread the iterator into an array first.",
  },
  {
    selector:
      "MemberExpression[property.name='formatToParts'][object.callee.property.name='NumberFormat']",
    message: "Hermes lacks NumberFormat.formatToParts on iOS.",
  },
];
const COLOUR_LITERAL_RESTRICTION = {
  selector: "Literal[value=/^(#([0-9a-f]{3,4}){1,2}$|(rgb|hsl)a?\\()/i]",
  message: "Take colours from the theme in styles/.",
};

const NATIVE_ONLY_PACKAGES = [
  "@react-native-community/datetimepicker",
  "@rnmapbox/maps",
  "expo-background-task",
  "expo-file-system",
  "expo-intent-launcher",
  "expo-print",
  "expo-secure-store",
  "expo-sharing",
  "expo-task-manager",
  "react-native-nfc-manager",
  "react-native-passkeys",
  "react-native-webview",
].map((name) => ({ name, message: "Use the adapter from usePlatform()." }));
const REACT_PACKAGES = ["react", "react-native"].map((name) => ({
  name,
  message: "This layer also runs in Node.",
}));

module.exports = defineConfig([
  globalIgnores(["artifacts", "backend", "**/dist", "**/.expo", "dev/.data", "**/*.d.ts"]),
  expoConfig,
  {
    rules: {
      // These rules parse every imported dependency, which dominates the run time.
      "import/namespace": "off",
      "import/no-named-as-default-member": "off",
      "import/no-named-as-default": "off",
      "prefer-const": "error",
    },
  },
  {
    files: ["*.js", "mobile/*.config.js", "{bench,dev,e2e,scripts}/**", ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["mobile/**/*.js"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "no-restricted-globals": ["error", { name: "crypto", message: HERMES_MESSAGE }],
      "no-restricted-properties": [
        "error",
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": ["error", ...HERMES_SYNTAX_RESTRICTIONS],
    },
  },
  {
    files: ["mobile/src/**/*.js"],
    ignores: ["mobile/src/platform/**", ...TEST_FILES],
    rules: { "no-restricted-imports": ["error", ...NATIVE_ONLY_PACKAGES] },
  },
  {
    files: ["mobile/src/{sync,database,services,domain}/**/*.js"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", ...NATIVE_ONLY_PACKAGES, ...REACT_PACKAGES] },
  },
  {
    files: ["mobile/src/{screens,components}/**/*.js"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-syntax": ["error", ...HERMES_SYNTAX_RESTRICTIONS, COLOUR_LITERAL_RESTRICTION],
    },
  },
  {
    files: [...TEST_FILES, "dev/{jest,testing}/**"],
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "fc.assert"] }],
      "jest/no-export": "off",
    },
  },
  {
    // Playwright fixtures receive a callback named `use` and may take no other fixture.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
