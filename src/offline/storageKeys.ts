/** The AsyncStorage rows that belong to the device. The cache and the queue prefix their own. */
export const storageKeys = {
  appearance: "appearance",
  deviceRegion: "deviceRegion",
  history: "history",
} as const;
