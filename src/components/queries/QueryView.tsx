import type { ReactNode } from "react";

import { QueryErrorState, type RetryableQuery } from "./QueryErrorState";

type QueryViewProps<Data> = {
  query: RetryableQuery & { data: Data | undefined; isError: boolean };
  skeleton: ReactNode;
  /** Uses the smaller error state, for one section of a screen or for a sheet. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
};

/** Shows the query's data whenever it has any, even after a failed refetch. */
export function QueryView<Data>({ query, skeleton, isCompact, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <QueryErrorState query={query} isCompact={isCompact} /> : skeleton;
}
