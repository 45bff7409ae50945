import type { ApiClient } from "@api/client";
import { useServices } from "@contexts/ServicesContext";

export function useApiClient(): ApiClient {
  return useServices().api;
}
