/** A product of the development server's demo data. The in-memory API has other GTINs. */
export const YOGURT_GTIN = "4609990000012";
export const YOGURT_NAME = "Blueberry yogurt 2.5%, 290 g";
