import { getErrorMessage } from "@api/errors";
import {
  useDecisionMutation,
  useUndoMutation,
  type Decision,
  type DecisionTarget,
} from "@api/queries/moderation";
import { useToast } from "@components/feedback/ToastProvider";

const KIND_LABELS = { review: "Review", price: "Price", product: "Product" };
const DECISION_LABELS = { approve: "approved", hide: "hidden" };

/** A moderator's online calls, each reported in a toast. They complete even after an unmount. */
export function useModerationActions() {
  const showToast = useToast();
  const decisionMutation = useDecisionMutation();
  const undoMutation = useUndoMutation();

  function showError(error: unknown) {
    showToast({ message: getErrorMessage(error), kind: "error" });
  }

  function undoAction(actionId: string) {
    undoMutation.mutateAsync(actionId).then(() => showToast({ message: "Undone" }), showError);
  }

  function submitDecision(target: DecisionTarget, decision: Decision) {
    decisionMutation.mutateAsync({ target, decision }).then(({ actionId }) => {
      showToast({
        message: `${KIND_LABELS[target.kind]} ${DECISION_LABELS[decision]}`,
        action: { label: "Undo", onPress: () => undoAction(actionId) },
      });
    }, showError);
  }

  return {
    submitDecision,
    undoAction,
    pendingDecision: decisionMutation.isPending ? decisionMutation.variables.decision : null,
    isUndoing: undoMutation.isPending,
  };
}
