import type { ServerApi } from "@api/client";
import { useServices } from "@contexts/ServicesContext";

export function useServerApi(): ServerApi {
  return useServices().api;
}
