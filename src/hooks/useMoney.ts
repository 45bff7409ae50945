import { useConfig } from "@api/queries/config";
import { formatMoney, getCurrencySymbol, type MoneyFormatOptions } from "@utils/money";

/** Formats amounts in the deployment's currency. */
export function useMoney() {
  const currency = useConfig().data?.currency;
  return {
    currencySymbol: currency ? getCurrencySymbol(currency) : "",
    formatMoney: (amountMinor: number, options?: MoneyFormatOptions) =>
      formatMoney(amountMinor, currency, options),
  };
}
