// A worker thread does not inherit the TypeScript loader.
require('tsx/cjs');

module.exports = require('./task').carryOut;
