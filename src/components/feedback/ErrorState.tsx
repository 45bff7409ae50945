import type { IconName } from "@components/media/Icon";

import { EmptyState } from "./EmptyState";

type ErrorStateProps = {
  message: string;
  onRetry: () => void;
  title?: string;
  icon?: IconName;
  isRetrying?: boolean;
  isCompact?: boolean;
};

export function ErrorState({
  message,
  onRetry,
  title = "Something went wrong",
  icon = "alert-circle-outline",
  isRetrying,
  isCompact,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={icon}
      tone="accent"
      title={title}
      message={message}
      isCompact={isCompact}
      action={{ label: "Retry", onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
