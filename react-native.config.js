const {join} = require('node:path');

const ownModule = name => ({root: join(__dirname, 'modules', name)});

module.exports = {
  dependencies: {
    'nitpick-billing': ownModule('billing'),
    'nitpick-media-probe': ownModule('media-probe'),
    'nitpick-system': ownModule('system'),
  },
};
