import type { IconName } from "@components/media/Icon";

type CategoryAppearance = { label: string; icon: IconName; color: string };

export const categories = {
  dairy_eggs: { label: "Dairy & eggs", icon: "egg-outline", color: "#2F78B7" },
  meat_fish: { label: "Meat & fish", icon: "food-drumstick-outline", color: "#C4693B" },
  fruit_vegetables: { label: "Fruit & vegetables", icon: "food-apple-outline", color: "#2F8A5B" },
  bakery: { label: "Bakery", icon: "bread-slice-outline", color: "#B5812A" },
  pantry: { label: "Pantry", icon: "barley", color: "#8A8A2E" },
  sweets_snacks: { label: "Sweets & snacks", icon: "candy-outline", color: "#C4527E" },
  drinks: { label: "Drinks", icon: "cup-outline", color: "#1F8F9C" },
  alcohol: { label: "Alcohol", icon: "glass-wine", color: "#A8485F" },
  ready_meals: { label: "Ready meals", icon: "food-takeout-box-outline", color: "#D1583F" },
  household: { label: "Household", icon: "spray-bottle", color: "#7B6BC4" },
  cosmetics: { label: "Cosmetics", icon: "lotion-outline", color: "#B05FB3" },
  health: { label: "Health", icon: "pill", color: "#2A9682" },
  baby: { label: "Baby", icon: "baby-bottle-outline", color: "#5C86D6" },
  pets: { label: "Pets", icon: "paw-outline", color: "#9A7150" },
  tobacco: { label: "Tobacco", icon: "smoking", color: "#7D7468" },
  other: { label: "Other", icon: "package-variant-closed", color: "#6B7F8C" },
  uncategorised: { label: "Uncategorised", icon: "help-circle-outline", color: "#A39E94" },
} as const satisfies Record<string, CategoryAppearance>;

export type Category = keyof typeof categories;
export type ProductCategory = Exclude<Category, "uncategorised">;

export const productCategories = (Object.keys(categories) as Category[]).filter(
  (category): category is ProductCategory => category !== "uncategorised",
);
