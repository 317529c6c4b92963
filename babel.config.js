// Each component test file loads the app anew, and lazy imports spare it the modules that it never
// uses. Test code stays eager, because it registers Jest hooks when it is imported.
const LAZY_IMPORTS_OVERRIDE = {
  exclude: ["./benchmarks", "./tests"],
  presets: [["babel-preset-expo", { lazyImports: () => true }]],
};

module.exports = (api) => {
  const isJestExpo = api.caller((caller) => caller?.bundler === "jest");
  return { presets: ["babel-preset-expo"], overrides: isJestExpo ? [LAZY_IMPORTS_OVERRIDE] : [] };
};
