export default {
  roots: ['<rootDir>/test'],
  testTimeout: 60_000,
  // Each worker opens its own connection pools, and PostgreSQL allows 100 connections by default.
  maxWorkers: 2,
  extensionsToTreatAsEsm: ['.ts', '.mts'],
  moduleFileExtensions: ['js', 'mjs', 'cjs', 'json', 'ts', 'mts'],
  transform: {
    '\\.m?ts$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'] }],
  },
};
