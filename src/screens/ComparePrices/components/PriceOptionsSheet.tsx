import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { StorePrice } from "@api/queries/prices";
import { ReportSheet } from "@components/reports/ReportSheet";
import type { Option } from "@components/sheets/OptionList";
import { OptionSheet } from "@components/sheets/OptionSheet";
import { useMemberAction } from "@hooks/useMemberAction";
import { useMoney } from "@hooks/useMoney";
import { useToday } from "@hooks/useToday";

import { describePrice } from "../describePrice";

type Action = "update" | "report";

const UPDATE_OPTION: Option<Action> = {
  value: "update",
  label: "Update this price",
  description: "You saw a different price",
  icon: "tag-edit-outline",
};
const REPORT_OPTION: Option<Action> = {
  value: "report",
  label: "Report this price",
  description: "It looks wrong or made up",
  icon: "flag-outline",
};

type PriceOptionsSheetProps = { gtin: string; price: StorePrice | null; onClose: () => void };

export function PriceOptionsSheet({ gtin, price, onClose }: PriceOptionsSheetProps) {
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const { formatMoney } = useMoney();
  const [reportedPriceId, setReportedPriceId] = useState<string | null>(null);
  const today = useToday();

  function runAction(action: Action, { id, store }: StorePrice) {
    if (action === "report") setReportedPriceId(id);
    else runAsMember(() => navigation.navigate("AddPrice", { gtin, storeName: store.name }));
  }

  return (
    <>
      {price && (
        <OptionSheet
          isOpen
          title={`${formatMoney(price.amountMinor)} at ${price.store.name}`}
          message={describePrice(price, null, today)}
          options={price.isOwn ? [UPDATE_OPTION] : [UPDATE_OPTION, REPORT_OPTION]}
          onSelect={(action) => runAction(action, price)}
          onClose={onClose}
        />
      )}
      <ReportSheet
        target={reportedPriceId === null ? null : { kind: "price", id: reportedPriceId, gtin }}
        onClose={() => setReportedPriceId(null)}
      />
    </>
  );
}
