import { File, Paths } from "expo-file-system";

import { fileStorage } from "./fileStorage";

async function saveTemporaryPhoto() {
  const temporaryFile = new File(Paths.cache, "photo.jpg");
  temporaryFile.create({ overwrite: true });
  temporaryFile.write("pixels");
  const fileName = await fileStorage.saveFile(temporaryFile.uri);
  temporaryFile.delete();
  return fileName;
}

test("a saved file outlives the temporary one", async () => {
  const file = await fileStorage.readFile(await saveTemporaryPhoto());

  expect(await file.text()).toBe("pixels");
});

test("a file name resolves against the current document directory", async () => {
  const fileName = await saveTemporaryPhoto();

  expect(fileName).toMatch(/^[\w-]+\.jpg$/);
  expect(fileStorage.getFileUri(fileName)).toBe(Paths.join(Paths.document, fileName));
});

test("a deleted file cannot be read", async () => {
  const fileName = await saveTemporaryPhoto();
  await fileStorage.deleteFile(fileName);

  await expect(fileStorage.readFile(fileName)).rejects.toThrow("does not exist");
});

test("deleting a file twice succeeds", async () => {
  const fileName = await saveTemporaryPhoto();
  await fileStorage.deleteFile(fileName);

  await expect(fileStorage.deleteFile(fileName)).resolves.toBeUndefined();
});
