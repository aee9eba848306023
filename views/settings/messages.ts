import {phrases} from '../../media/phrase';

export const messages = phrases('settings', {
  display: 'Display',
  theme: 'Theme',
  auto: 'Automatic',
  light: 'Light',
  dark: 'Dark',
  defaultScope: 'Default scope',
  defaultScopeHint: 'The scope that opens first beside a video.',
  saved: 'Settings saved',
  purchase: 'Purchase',
  free: 'Free version',
  freeText: 'Pro adds every field, scopes, checks, stills and exports.',
  upgrade: 'Upgrade or Restore',
  pro: 'Nitpick Pro',
  source:
    '{source, select, restore {Restored from your store account} code {Unlocked with a code} other {Purchased}}.',
  verified: 'Confirmed by the store on {date}.',
  storage: 'Storage',
  cache: 'Cache',
  cacheOfSize: 'Cache: {size}',
  cacheText: 'Downloads, and copies of shared files.',
  clearCache: 'Clear Cache',
  clearTitle: 'Clear the cache?',
  clearText:
    'Downloads, and copies of files that other apps handed over, are deleted and leave the Library. Your own files, stills and specs are not touched.',
  clear: 'Clear',
  cleared: 'Cache cleared',
  notCleared: "The cache couldn't be cleared. {reason}",
});
