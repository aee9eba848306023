import type * as Keychain from 'react-native-keychain';
import type {EntitlementVault} from '../services/Billing';

const service = 'app.nitpick.entitlement';

export const createVault = (keychain: typeof Keychain): EntitlementVault => ({
  load: async () => {
    const found = await keychain.getGenericPassword({service});
    return found ? JSON.parse(found.password) : undefined;
  },
  save: async entitlement => {
    await keychain.setGenericPassword('pro', JSON.stringify(entitlement), {
      service,
      // A shortcut may run while the device is locked.
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
});
