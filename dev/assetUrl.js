// On the web, ui-lib expects `require('icon.png')` to be a URL.
exports.registerAsset = ({httpServerLocation, name, type}) =>
  `${httpServerLocation}/${name}.${type}`;
