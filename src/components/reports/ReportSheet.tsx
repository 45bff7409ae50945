import { addFlag, type FlagTarget } from "@api/writes/flags";
import { useToast } from "@components/feedback/ToastProvider";
import { OptionSheet } from "@components/sheets/OptionSheet";
import { flagReasonLabels, type FlagReason } from "@constants/flagReasons";
import { useMemberAction } from "@hooks/useMemberAction";
import { useWriteQueue } from "@hooks/useWriteQueue";

const REASONS: Record<FlagTarget["kind"], FlagReason[]> = {
  review: ["spam", "offensive", "misleading", "wrongProduct", "other"],
  price: ["wrongPrice", "notSoldHere", "wrongProduct", "other"],
};

type ReportSheetProps = {
  /** Null closes the sheet. */
  target: FlagTarget | null;
  onClose: () => void;
};

/** Asks for a reason and queues the flag. A guest signs in after choosing the reason. */
export function ReportSheet({ target, onClose }: ReportSheetProps) {
  const { enqueue } = useWriteQueue();
  const runAsMember = useMemberAction();
  const showToast = useToast();
  if (!target) return null;

  const reportTarget = async (reason: FlagReason) => {
    if (await enqueue(addFlag, { ...target, reason })) {
      showToast({ message: "Thanks for your report" });
    }
  };

  return (
    <OptionSheet
      isOpen
      title={`Report this ${target.kind}`}
      message="What's wrong with it? Nobody is told who reported it."
      options={REASONS[target.kind].map((value) => ({ value, label: flagReasonLabels[value] }))}
      onSelect={(reason) => runAsMember(() => reportTarget(reason))}
      onClose={onClose}
    />
  );
}
