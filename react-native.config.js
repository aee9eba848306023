const {join} = require('node:path');

const ownModule = name => ({root: join(__dirname, 'modules', name)});

module.exports = {
  dependencies: {
    'nitpick-billing': ownModule('billing'),
    'nitpick-media-probe': ownModule('media-probe'),
    'nitpick-system': ownModule('system'),
    // ui-lib imports it, but we use none of its native parts. Linked, it breaks
    // the Android build: autolinking resolves only the first of its three classes.
    'uilib-native': {platforms: {android: null, ios: null}},
  },
};
