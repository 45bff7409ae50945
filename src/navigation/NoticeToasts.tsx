import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useToast } from "@components/feedback/ToastProvider";
import { useServices } from "@contexts/ServicesContext";
import { useStoreValue } from "@hooks/useStoreValue";

import { findLinkAction } from "./linking";

/** Shows each notice from the server, a push message or the write queue as a toast. */
export function NoticeToasts() {
  const navigation = useNavigation();
  const showToast = useToast();
  const noticeStore = useServices().notice;
  const notice = useStoreValue(noticeStore);

  useEffect(() => {
    if (!notice) return;
    const linkAction = notice.path ? findLinkAction(notice.path) : undefined;
    showToast({
      message: notice.text,
      kind: notice.isError ? "error" : "info",
      action: linkAction && {
        label: notice.actionLabel ?? "View",
        onPress: () => navigation.dispatch(linkAction),
      },
    });
    noticeStore.set(null);
  }, [navigation, notice, noticeStore, showToast]);

  return null;
}
