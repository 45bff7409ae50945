import { renderApp, type RenderOptions } from "./renderApp";

export function renderProduct(gtin: string, options?: RenderOptions) {
  return renderApp({ route: { name: "Product", params: { gtin } }, ...options });
}
