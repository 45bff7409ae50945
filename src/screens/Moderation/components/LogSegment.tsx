import { useModerationLog } from "@api/queries/moderation";
import { EmptyState } from "@components/feedback/EmptyState";
import { PagedCardList } from "@components/queries/PagedCardList";

import { LogCard } from "./LogCard";

export function LogSegment({ onOpenQueue }: { onOpenQueue: () => void }) {
  const query = useModerationLog();
  return (
    <PagedCardList
      query={query}
      items={query.data ?? []}
      loadingLabel="Loading the log"
      getKey={({ id }) => id}
      renderCard={(entry) => <LogCard entry={entry} />}
      emptyState={
        <EmptyState
          icon="history"
          title="No decisions yet"
          message="Everything that moderators approve or hide is listed here, and can be undone."
          action={{ label: "Open the queue", variant: "secondary", onPress: onOpenQueue }}
        />
      }
    />
  );
}
