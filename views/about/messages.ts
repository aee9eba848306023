import {phrases} from '../../media/phrase';

export const messages = phrases('about', {
  version: 'Version {version}',
  sections: 'Sections',
  privacy: 'Privacy Policy',
  licenses: 'Licences',
  lgpl: "Nitpick uses FFmpeg's libraries under the GNU Lesser General Public License, version 3. They are linked dynamically, and you may replace them with your own build.",
  source: 'View Source',
  linkFailed: "The browser couldn't be opened.",
});

/** PRIVACY-POLICY.md says the same, under the same headings. */
export const privacyHeadings = phrases('privacy.heading', {
  collected: 'Nothing is collected',
  kept: 'What stays on your device',
  network: 'When the network is used',
  shared: 'What you share',
  deleting: 'Deleting your data',
});

export const privacyTexts = phrases<keyof typeof privacyHeadings>(
  'privacy.text',
  {
    collected:
      'Nitpick has no account, no analytics, no advertising and no server. Your files are read on your device, and are never uploaded or changed.',
    kept: 'Nitpick keeps your list of recent files, your delivery specs, check results, stills and settings, the proof of your purchase, and copies of files that it cannot open in place. Your device may include these in its own backups.',
    network:
      'Nitpick makes a request only when you ask it to download a URL. That server sees your IP address, and any password in the URL, which Nitpick does not store. Purchases are handled by Apple or Google under their own policies, and Nitpick never sees your payment details.',
    shared:
      'Reports, stills and copies leave the app only when you share, save or automate them. A report can include the location and other details that its file holds.',
    deleting:
      'Remove files from the Library, and clear the cache in Settings. Deleting the app deletes the rest, though the system keychain may keep the proof of your purchase.',
  },
);
