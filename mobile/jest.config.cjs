const preset = require('jest-expo/jest-preset');

// Dependencies that publish JSX or ES modules, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  'immer',
  'react-redux',
  'flatbush',
  'flatqueue',
  'suncalc',
  '@borewit/text-codec',
  'htmlparser2',
  'dom(-serializer|elementtype|handler|utils)',
  'entities',
];

module.exports = {
  preset: 'jest-expo',
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  testPathIgnorePatterns: ['/node_modules/', '\\.regions\\.test\\.ts$'],
  testTimeout: 60_000,
};
