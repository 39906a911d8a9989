const path = require('node:path');

const NATIVEWIND_OPTIONS = {
  input: path.join(__dirname, '../src/global.css'),
  // The default of 14 would shrink a 44 pt touch target to 38.5 pt.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};

module.exports = { NATIVEWIND_OPTIONS };
