import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useBlacklistNotices } from "@api/queries/receipts";
import { BarScheme } from "@contexts/BarSchemeContext";
import { OfflineScanResolver } from "@screens/History/components/OfflineScanResolver";
import { ProfileScreen } from "@screens/Profile/ProfileScreen";
import { ReceiptsScreen } from "@screens/Receipts/ReceiptsScreen";
import { ScanScreen } from "@screens/Scan/ScanScreen";
import { SearchScreen } from "@screens/Search/SearchScreen";
import { WalletScreen } from "@screens/Wallet/WalletScreen";

import { OfflinePreloader } from "./OfflinePreloader";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const blacklistNoticeCount = useBlacklistNotices().length;

  return (
    <>
      <OfflineScanResolver />
      <OfflinePreloader />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <BarScheme>
            <TabBar {...props} />
          </BarScheme>
        )}
      >
        <Tab.Screen name="Scan" component={ScanScreen} />
        <Tab.Screen name="Search" component={SearchScreen} />
        <Tab.Screen
          name="Receipts"
          component={ReceiptsScreen}
          options={{ tabBarBadge: blacklistNoticeCount }}
        />
        <Tab.Screen name="Wallet" component={WalletScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </>
  );
}
