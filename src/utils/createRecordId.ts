import { uuid } from "expo-modules-core";

/** Returns the id of a new record. The phone chooses it, so that a replayed write is harmless. */
export function createRecordId(): string {
  return uuid.v4();
}
