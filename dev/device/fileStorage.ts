import type { FileStorage } from "@device/types";

export type KeyValueStorage = Pick<Storage, "getItem" | "removeItem" | "setItem">;

/** Keeps each file as a base64 data URL, which is the form that the photo picker stand-in returns. */
export function createFileStorageStandIn(storage: KeyValueStorage): FileStorage {
  const getKey = (fileName: string) => `phone:file:${fileName}`;

  return {
    async saveFile(uri) {
      const fileName = `${Math.random().toString(36).slice(2)}.jpg`;
      storage.setItem(getKey(fileName), uri);
      return fileName;
    },
    getFileUri: (fileName) => storage.getItem(getKey(fileName)) ?? "",
    async readFile(fileName) {
      const base64Content = storage.getItem(getKey(fileName))?.split(",")[1];
      if (base64Content === undefined) {
        throw new Error(`File ${fileName} does not exist`);
      }
      const bytes = Uint8Array.from(atob(base64Content), (character) => character.charCodeAt(0));
      return new File([bytes], fileName, { type: "image/jpeg" });
    },
    deleteFile: async (fileName) => storage.removeItem(getKey(fileName)),
  };
}
