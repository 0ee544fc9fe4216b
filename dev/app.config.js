// Paths in the app's config start at the folder above this one.
module.exports = JSON.parse(JSON.stringify(require('../app.config')).replaceAll('"./', '"../'));
