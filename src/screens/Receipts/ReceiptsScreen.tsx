import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";

import { useSpendingMonths } from "@api/queries/spending";
import { IconButton } from "@components/buttons/IconButton";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { useSession } from "@hooks/useSession";
import { useCurrentMonth } from "@hooks/useToday";
import type { TabParamList } from "@navigation/routes";

import { MonthList } from "./components/MonthList";
import { ReceiptsSignedOut } from "./components/ReceiptsSignedOut";

const TITLE = "Receipts";

export function ReceiptsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, "Receipts">) {
  const { isSignedIn } = useSession();
  const { query, months } = useSpendingMonths();
  const currentMonth = useCurrentMonth();
  const openScanner = () => navigation.navigate("Scan");

  if (!isSignedIn) return <ReceiptsSignedOut title={TITLE} />;

  if (query.data && months.length === 0) {
    return (
      <ScreenFrame title={TITLE} isScrollable>
        <EmptyState
          icon="receipt-text-outline"
          title="No receipts yet"
          message="Scan the QR code on a receipt to see where your money goes."
          action={{ label: "Scan a receipt", icon: "qrcode-scan", onPress: openScanner }}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={TITLE}
      action={<IconButton icon="qrcode-scan" label="Open the scanner" onPress={openScanner} />}
    >
      <MonthList
        month={route.params?.month ?? currentMonth}
        onChangeMonth={(month) => navigation.setParams({ month })}
        onScan={openScanner}
      />
    </ScreenFrame>
  );
}
