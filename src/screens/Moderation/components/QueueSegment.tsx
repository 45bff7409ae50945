import { useModerationQueue } from "@api/queries/moderation";
import { EmptyState } from "@components/feedback/EmptyState";
import { PagedCardList } from "@components/queries/PagedCardList";

import { QueueCard } from "./QueueCard";

export function QueueSegment({ onOpenLog }: { onOpenLog: () => void }) {
  const query = useModerationQueue();
  return (
    <PagedCardList
      query={query}
      items={query.data ?? []}
      loadingLabel="Loading the queue"
      getKey={({ id }) => id}
      renderCard={(item) => <QueueCard item={item} />}
      emptyState={
        <EmptyState
          icon="check-all"
          title="All clear"
          message="Reported reviews, suspicious prices and new products will appear here."
          action={{ label: "See past decisions", variant: "secondary", onPress: onOpenLog }}
        />
      }
    />
  );
}
