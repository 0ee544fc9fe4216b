module.exports = require('../support/nodeProject')('unit');
