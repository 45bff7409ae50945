import { useNavigation } from "@react-navigation/native";

import { useProfile } from "@api/queries/account";
import { useModerationQueueCount } from "@api/queries/moderation";
import { Badge } from "@components/feedback/Badge";
import { CardGroup } from "@components/layout/CardGroup";
import { ListRow } from "@components/layout/ListRow";
import { useWriteCounts } from "@hooks/useQueuedWrites";
import { useSession } from "@hooks/useSession";

export function ActivityRows() {
  const navigation = useNavigation();
  const { isSignedIn, isModerator } = useSession();
  const { profile } = useProfile();

  return (
    <CardGroup>
      {isSignedIn && (
        <ListRow
          icon="star-outline"
          title="My reviews"
          value={profile?.reviewCount.toLocaleString("en-US")}
          onPress={() => navigation.navigate("MyReviews")}
        />
      )}
      <ListRow icon="history" title="History" onPress={() => navigation.navigate("History")} />
      {isModerator && <ModerationRow />}
      {isSignedIn && <PendingChangesRow />}
    </CardGroup>
  );
}

function ModerationRow() {
  const navigation = useNavigation();
  const waitingCount = useModerationQueueCount();
  const status = waitingCount ? `${waitingCount} waiting` : null;
  return (
    <ListRow
      icon="shield-account-outline"
      title="Moderation"
      aria-label={status ? `Moderation, ${status}` : "Moderation"}
      trailing={status && <Badge label={status} tone="accent" />}
      onPress={() => navigation.navigate("Moderation")}
    />
  );
}

function PendingChangesRow() {
  const navigation = useNavigation();
  const { pendingCount, failedCount, rejectedCount } = useWriteCounts();
  const problemCount = failedCount + rejectedCount;
  const status =
    problemCount > 0
      ? `${problemCount} not sent`
      : pendingCount > 0
        ? `${pendingCount} waiting`
        : null;
  return (
    <ListRow
      icon="cloud-upload-outline"
      title="Pending changes"
      aria-label={status ? `Pending changes, ${status}` : "Pending changes"}
      trailing={status && <Badge label={status} tone={problemCount > 0 ? "danger" : "warning"} />}
      onPress={() => navigation.navigate("PendingChanges")}
    />
  );
}
