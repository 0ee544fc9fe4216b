const { setFlagsFromString } = require('node:v8');
const { runInNewContext } = require('node:vm');

// V8's own collections retain the contexts of finished test files. A worker then grows past 1 GB
// and needs more than the 500 ms that Jest allows it to exit. A forced collection frees them.
setFlagsFromString('--expose-gc');
runInNewContext('gc')();
