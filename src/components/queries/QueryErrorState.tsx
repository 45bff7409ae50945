import { CallError, getErrorMessage } from "@api/errors";
import { ErrorState } from "@components/feedback/ErrorState";
import { useIsOnline } from "@hooks/useIsOnline";

export type RetryableQuery = { error: unknown; isFetching: boolean; refetch: () => unknown };

type QueryErrorStateProps = { query: RetryableQuery; isCompact?: boolean };

/** Explains why a query that has no cached data failed, and offers Retry. */
export function QueryErrorState({ query, isCompact }: QueryErrorStateProps) {
  const isOnline = useIsOnline();
  const errorKind = query.error instanceof CallError ? query.error.kind : undefined;
  const sharedProps = { onRetry: () => query.refetch(), isRetrying: query.isFetching, isCompact };

  if (errorKind === "timeout") {
    return (
      <ErrorState
        {...sharedProps}
        icon="timer-sand"
        title="This is taking too long"
        message="The signal may be weak here. Try again."
      />
    );
  }
  if (!isOnline) {
    return (
      <ErrorState
        {...sharedProps}
        icon="cloud-off-outline"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load when you're back online."
      />
    );
  }
  return (
    <ErrorState
      {...sharedProps}
      title="Couldn't load this"
      message={getErrorMessage(query.error)}
    />
  );
}
