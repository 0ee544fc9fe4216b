module.exports = require('../support/nodeProject')('integration');
