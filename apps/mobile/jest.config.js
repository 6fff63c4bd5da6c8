// Libraries that Metro takes as ES modules, and that jest-expo's own list leaves out.
const ALSO_TRANSFORMED = ["lucide-react-native", "@rn-primitives", "@legendapp", "@gorhom"];

function projectFor(platform) {
  // Watch plugins are not an option of a project.
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [ignoredLibraries, ...alsoIgnored] = preset.transformIgnorePatterns;
  // The app ships compiled by React Compiler, so it is tested that way.
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  const babel = ["babel-jest", { caller }];
  return {
    ...preset,
    testMatch: ["<rootDir>/test/render/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/render/support/mocks.ts"],
    transform: { ...preset.transform, "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    transformIgnorePatterns: [
      ignoredLibraries.replace("(?!(", `(?!(${ALSO_TRANSFORMED.join("|")}|`),
      ...alsoIgnored,
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  // With a cold cache, the first screen waits for the whole app to be transformed.
  testTimeout: 180_000,
};
