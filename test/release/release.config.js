// Not named jest.config.js, which keeps the slow bundle export out of `npm test`.
module.exports = { ...require('../support/nodeProject')('release'), testTimeout: 900_000 };
