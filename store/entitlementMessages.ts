import {phrases} from '../media/phrase';

export const entitlementMessages = phrases('entitlement', {
  unlocked: 'Pro is unlocked. Thank you.',
  ended: 'Pro has ended, because the store no longer lists your purchase.',
  notKept:
    "Pro is unlocked, but couldn't be saved on this device. You may need to restore it after a restart.",
});
