const { basename } = require('node:path');

// A required asset becomes its file name, so that a test can tell which clip played.
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify({ uri: basename(path) })};` }) };
