import { File, Paths } from "expo-file-system";

import { createRecordId } from "@utils/createRecordId";

import type { FileStorage } from "../types";

// The system may empty the cache directory, but never the document directory.
const getFile = (fileName: string) => new File(Paths.document, fileName);

export const fileStorage: FileStorage = {
  async saveFile(uri) {
    const source = new File(uri);
    const fileName = createRecordId() + source.extension;
    await source.copy(getFile(fileName));
    return fileName;
  },

  getFileUri: (fileName) => getFile(fileName).uri,

  async readFile(fileName) {
    const file = getFile(fileName);
    if (!file.exists) throw new Error(`File ${fileName} does not exist`);
    return file;
  },

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
