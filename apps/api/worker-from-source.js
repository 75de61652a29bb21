// Worker threads do not inherit a TypeScript loader, so a server run from source starts them here.
require('tsx/cjs');

exports.runTask = require('./src/worker.ts').runTask;
