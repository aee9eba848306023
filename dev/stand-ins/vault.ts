import type {EntitlementVault} from '../../services/Billing';
import type {KeyValueStorage} from '../../services/Device';

export const VAULT_KEY = 'nitpick-dev:keychain';

export const createVault = (storage: KeyValueStorage): EntitlementVault => ({
  load: async () => {
    const text = await storage.getItem(VAULT_KEY);
    return text === null ? undefined : JSON.parse(text);
  },
  save: entitlement => storage.setItem(VAULT_KEY, JSON.stringify(entitlement)),
});
