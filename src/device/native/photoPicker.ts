import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Images } from "react-native-nitro-image";

import type { PhotoPicker } from "../types";

/** Keeps a receipt's print legible, and an upload far below the server's limits. */
const MAX_SIDE_PIXELS = 3000;
const JPEG_QUALITY = 85;

// With a quality below 1, Android's picker rotates the pixels upright. `Images` ignores EXIF there.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: "images", quality: 0.95 };

/** The picker returns HEIC, PNG or WebP as it finds them. Re-encoding also drops the GPS position. */
async function convertToJpeg(uri: string): Promise<string> {
  const original = await Images.loadFromFileAsync(uri);
  const images = [original];
  try {
    const scale = MAX_SIDE_PIXELS / Math.max(original.width, original.height);
    const image =
      scale < 1
        ? await original.resizeAsync(
            Math.round(original.width * scale),
            Math.round(original.height * scale),
          )
        : original;
    if (image !== original) images.push(image);
    return `file://${await image.saveToTemporaryFileAsync("jpg", JPEG_QUALITY)}`;
  } finally {
    images.forEach((image) => image.dispose());
    new File(uri).delete();
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's photo picker needs no permission.
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: "denied" };
    }
    const launchPicker =
      source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    return asset
      ? { status: "picked", uri: await convertToJpeg(asset.uri) }
      : { status: "cancelled" };
  },
};
