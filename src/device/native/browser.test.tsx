import { render } from "@testing-library/react-native";
import { WebView } from "react-native-webview";

import { browser } from "./browser";

jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));

function renderWebView(onError = jest.fn()) {
  render(
    <browser.WebPage
      url="https://shop.example"
      onLoadStart={() => {}}
      onLoadEnd={() => {}}
      onError={onError}
    />,
  );
  return (WebView as unknown as jest.Mock).mock.lastCall[0];
}

test.each([
  ["https://shop.example/cart", true],
  ["http://shop.example", true],
  ["about:blank", true],
  ["file:///data/app", false],
  ["intent://shop#Intent;end", false],
  ["tillfinch://profile", false],
])("a navigation to %s is allowed: %s", (url, expected) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(["onError", "onContentProcessDidTerminate", "onRenderProcessGone"])(
  "%s is reported as an error",
  (eventName) => {
    const onError = jest.fn();
    renderWebView(onError)[eventName]({ nativeEvent: {} });

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
