import { useNavigation } from "@react-navigation/native";

import { useProfile } from "@api/queries/account";
import { useModerationQueueCount } from "@api/queries/moderation";
import { CardGroup } from "@components/layout/CardGroup";
import { ListRow } from "@components/layout/ListRow";
import { useWriteCounts } from "@hooks/useQueuedWrites";
import { useSession } from "@hooks/useSession";

import { StatusRow } from "./StatusRow";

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
  return (
    <StatusRow
      icon="shield-account-outline"
      title="Moderation"
      status={waitingCount ? `${waitingCount} waiting` : undefined}
      tone="accent"
      onPress={() => navigation.navigate("Moderation")}
    />
  );
}

function PendingChangesRow() {
  const navigation = useNavigation();
  const { pendingCount, failedCount, rejectedCount } = useWriteCounts();
  const problemCount = failedCount + rejectedCount;
  const waitingStatus = pendingCount > 0 ? `${pendingCount} waiting` : undefined;
  return (
    <StatusRow
      icon="cloud-upload-outline"
      title="Pending changes"
      status={problemCount > 0 ? `${problemCount} not sent` : waitingStatus}
      tone={problemCount > 0 ? "danger" : "warning"}
      onPress={() => navigation.navigate("PendingChanges")}
    />
  );
}
