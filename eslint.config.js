const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const { importX } = require("eslint-plugin-import-x");
const jestPlugin = require("eslint-plugin-jest");
const globals = require("globals");

// A layer may import only the layers after it.
const LAYERS = [
  ["dev", "e2e", "tests", "scripts", "benchmarks"],
  ["index.js", "App.js", "services"],
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks", "contexts"],
  ["state"],
  ["api"],
  ["utils", "config", "locales"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  {
    ignores: [
      "build/",
      "dev/build/",
      "server/",
      "android/",
      "ios/",
      "**/.expo/",
      "api/schema.d.ts",
    ],
  },
  expoConfig,
  prettierConfig,
  {
    plugins: { "import-x": importX },
    rules: {
      "import/named": "error",
      "import/namespace": "error",
      // `import/no-cycle` rebuilds the dependency graph for each file, which triples the lint time.
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: layerZones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", ["parent", "sibling", "index"]],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.config.js", "{benchmarks,e2e,plugins,scripts,tests}/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{components,navigation,screens}/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal",
          message: "React Native rejects a string outside <Text>.",
        },
      ],
    },
  },
  {
    files: ["tests/**"],
    extends: [jestPlugin.configs["flat/recommended"]],
  },
]);
