import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useProfile } from "@api/queries/account";
import { useRegion } from "@hooks/useRegion";
import { useStoreValue } from "@hooks/useStoreValue";
import { AppServices, type AppServicesOptions } from "@services/AppServices";

import { ServicesContext, useServices } from "./ServicesContext";

// The app probes its own server, so NetInfo need not call a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

type ServicesProviderProps = PropsWithChildren<Omit<AppServicesOptions, "storage">>;

/** Renders nothing until the stored session is restored, so that a member never looks like a guest. */
export function ServicesProvider({
  device,
  apiUrl,
  fetch,
  createSocket,
  children,
}: ServicesProviderProps) {
  const [options] = useState({ device, apiUrl, fetch, createSocket, storage: AsyncStorage });
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    const newServices = new AppServices(options);
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
      newServices.connectivity.setHasNetwork(isConnected !== false),
    );
    const appStateSubscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") return;
      // iOS delivers no network events to an app in the background.
      void NetInfo.refresh();
      newServices.synchronize();
    });
    void newServices.start().then((isRunning) => isRunning && setServices(newServices));

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      newServices.stop();
    };
  }, [options]);

  if (!services) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryCache.client}>
        {children}
        <AccountEffects />
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Rendered after the screens, so that its effects see their queries enabled for the new account. */
function AccountEffects() {
  const { accounts, queryCache } = useServices();
  const session = useStoreValue(accounts.account)?.session;
  const accountId = session?.accountId;
  const currentRole = useProfile().profile?.role;
  const isTokenRoleStale =
    session !== undefined && currentRole !== undefined && currentRole !== session.role;
  // Loads the region at launch, before the first scan needs it.
  useRegion();

  useEffect(() => {
    void queryCache.fetchOutdatedQueries();
  }, [accountId, queryCache]);

  useEffect(() => {
    if (isTokenRoleStale) void accounts.renewToken();
  }, [accounts, isTokenRoleStale]);

  return null;
}
