const { methods, staticMembers } = require('../../scripts/hermesMissingApis');

const getGlobal = (path) => path.split('.').reduce((owner, key) => owner[key], globalThis);

for (const [path, names] of Object.entries(staticMembers))
    for (const name of names) delete getGlobal(path)[name];

for (const [path, names] of Object.entries(methods))
    for (const name of names) delete getGlobal(path).prototype[name];
