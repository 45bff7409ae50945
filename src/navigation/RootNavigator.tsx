import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AddPriceScreen } from "@screens/AddPrice/AddPriceScreen";
import { AddProductScreen } from "@screens/AddProduct/AddProductScreen";
import { BrowserScreen } from "@screens/Browser/BrowserScreen";
import { CardScreen } from "@screens/Card/CardScreen";
import { CardEditorScreen } from "@screens/CardEditor/CardEditorScreen";
import { CardScannerScreen } from "@screens/CardScanner/CardScannerScreen";
import { CategoryItemsScreen } from "@screens/CategoryItems/CategoryItemsScreen";
import { ComparePricesScreen } from "@screens/ComparePrices/ComparePricesScreen";
import { HistoryScreen } from "@screens/History/HistoryScreen";
import { ModerationScreen } from "@screens/Moderation/ModerationScreen";
import { MyReviewsScreen } from "@screens/MyReviews/MyReviewsScreen";
import { OfferEditorScreen } from "@screens/OfferEditor/OfferEditorScreen";
import { PendingChangesScreen } from "@screens/PendingChanges/PendingChangesScreen";
import { ProductScreen } from "@screens/Product/ProductScreen";
import { ReceiptConfirmScreen } from "@screens/ReceiptConfirm/ReceiptConfirmScreen";
import { ReceiptDetailScreen } from "@screens/ReceiptDetail/ReceiptDetailScreen";
import { ReceiptItemEditorScreen } from "@screens/ReceiptItemEditor/ReceiptItemEditorScreen";
import { ReviewEditorScreen } from "@screens/ReviewEditor/ReviewEditorScreen";
import { SignInScreen } from "@screens/SignIn/SignInScreen";

import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AddPrice" component={AddPriceScreen} />
      <Stack.Screen name="AddProduct" component={AddProductScreen} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
      <Stack.Screen name="Card" component={CardScreen} />
      <Stack.Screen name="CardEditor" component={CardEditorScreen} />
      <Stack.Screen name="CardScanner" component={CardScannerScreen} />
      <Stack.Screen name="CategoryItems" component={CategoryItemsScreen} />
      <Stack.Screen name="ComparePrices" component={ComparePricesScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="MyReviews" component={MyReviewsScreen} />
      <Stack.Screen name="OfferEditor" component={OfferEditorScreen} />
      <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
      <Stack.Screen
        name="Product"
        component={ProductScreen}
        // From iOS 26 a drag anywhere goes back, which would take over the price chart's drag.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="ReceiptConfirm" component={ReceiptConfirmScreen} />
      <Stack.Screen name="ReceiptDetail" component={ReceiptDetailScreen} />
      <Stack.Screen name="ReceiptItemEditor" component={ReceiptItemEditorScreen} />
      <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
