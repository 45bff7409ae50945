import { z } from "zod";

import { queryKeys } from "@api/queryKeys";
import { productCategories } from "@constants/categories";
import { defineWrite } from "@offline/defineWrite";

export const addProduct = defineWrite({
  type: "product.add",
  payloadSchema: z.object({
    gtin: z.string(),
    name: z.string(),
    brand: z.string(),
    category: z.enum(productCategories),
    photoFileName: z.string().nullable(),
  }),
  describe: ({ name }) => ({ icon: "package-variant-plus", title: "Add product", detail: name }),
  getRecordKeys: ({ gtin }) => [`product:${gtin}`],
  getQueryKeys: ({ gtin }) => [queryKeys.product(gtin)],
  getFileNames: ({ photoFileName }) => (photoFileName === null ? [] : [photoFileName]),
  send: async ({ photoFileName, ...fields }, { api, fileStorage }) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    if (photoFileName !== null) form.append("photo", await fileStorage.readFile(photoFileName));
    return api.upload("post", "/products", { form });
  },
});
