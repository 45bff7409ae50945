import type { InitialState } from "@react-navigation/native";

import type { RootStackParamList, TabParamList } from "@navigation/routes";

const TAB_NAMES = ["Scan", "Search", "Receipts", "Wallet", "Profile"];

type ParamList = Omit<RootStackParamList, "Tabs"> & TabParamList;

export type InitialRoute = {
  [Name in keyof ParamList]: undefined extends ParamList[Name]
    ? { name: Name; params?: ParamList[Name] }
    : { name: Name; params: ParamList[Name] };
}[keyof ParamList];

/** Returns the navigation state with `routes` open, in order, above the Scan tab or a given tab. */
export function buildNavigationState(routes: InitialRoute | InitialRoute[]): InitialState {
  const allRoutes = [routes].flat();
  const tab = allRoutes.find(({ name }) => TAB_NAMES.includes(name));
  return {
    routes: [
      { name: "Tabs", state: { routes: [tab ?? { name: "Scan" }] } },
      ...allRoutes.filter((route) => route !== tab),
    ],
  };
}
