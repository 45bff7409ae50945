import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";

import type { Keychain } from "../types";

const SERVICE = "tillfinch.session";

export const keychain: Keychain = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword("token", token, {
      service: SERVICE,
      // Readable without a prompt, and left out of backups that move to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error("The keychain did not store the token");
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
