import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState } from "react";

import { DiscardChangesSheet } from "@components/sheets/DiscardChangesSheet";

/**
 * Asks before the screen closes while `isDirty`. Render `discardSheet`, and call `allowLeaving`
 * after a save, before navigating away.
 */
export function useUnsavedChangesGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  const discardSheet = blockedAction && (
    <DiscardChangesSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, allowLeaving };
}
