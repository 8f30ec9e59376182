import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const NOT_IN_HERMES = "Hermes lacks this on at least one platform, although Node has it.";
const MISSING_FROM_INTL = [
  "RelativeTimeFormat",
  "PluralRules",
  "ListFormat",
  "DisplayNames",
  "Locale",
  "Segmenter",
  "supportedValuesOf"
];
const MISSING_PROPERTIES = [
  { property: "toSorted" },
  { property: "formatRange" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "crypto", property: "randomUUID" },
  ...MISSING_FROM_INTL.map((property) => ({ object: "Intl", property }))
];
const SLOW_ON_ANDROID = { property: "localeCompare", message: "This is very slow on Android. Use rules/src/order.js." };
const MISSING_SYNTAX = [
  // Iterator helpers, such as map.values().filter(...)
  "MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!='next']",
  "Property[key.name='signDisplay']",
  "Property[key.name='notation'][value.value='compact']"
];

function forbidImports(...folders) {
  return {
    "no-restricted-imports": [
      "error",
      {
        paths: [{ name: "lucide-react-native", message: "Import each icon from lucide-react-native/icons/." }],
        patterns: ["dev", ...folders].map((folder) => ({
          group: [`**/${folder}/**`],
          message: "Imports run one way: see docs/architecture.md."
        }))
      }
    ]
  };
}

export default [
  { ignores: ["**/dist/", "**/.expo/", "*/android/", "*/ios/", "dev/public/", "dev/output/"] },
  js.configs.recommended,
  { rules: { eqeqeq: "error", "prefer-const": "error", "no-nested-ternary": "error" } },
  {
    files: ["backend/**", "dev/**", "rules/test/**", "mobile/test/**", "mobile/plugins/**", "mobile/*.config.js"],
    languageOptions: { globals: globals.node }
  },
  { files: ["dev/app/**", "dev/screenshots/**"], languageOptions: { globals: globals.browser } },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["mobile/**/*.js", "dev/app/**/*.js"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals["shared-node-browser"], process: "readonly", require: "readonly" }
    },
    settings: { react: { version: "detect" } },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error"
    }
  },
  {
    files: ["mobile/src/**", "rules/src/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        SLOW_ON_ANDROID,
        ...MISSING_PROPERTIES.map((ban) => ({ ...ban, message: NOT_IN_HERMES }))
      ],
      "no-restricted-syntax": ["error", ...MISSING_SYNTAX.map((selector) => ({ selector, message: NOT_IN_HERMES }))]
    }
  },
  {
    files: ["mobile/index.js", "mobile/src/**", "backend/src/**", "backend/bin/**", "rules/src/**"],
    rules: forbidImports()
  },
  { files: ["mobile/src/{screens,components,hooks}/**"], rules: forbidImports("services", "storage", "device") },
  { files: ["mobile/src/{services,storage,device}/**"], rules: forbidImports("store", "screens") },
  { files: ["backend/src/controller/**"], rules: forbidImports("repository") },
  { files: ["backend/src/repository/**"], rules: forbidImports("service", "controller") }
];
