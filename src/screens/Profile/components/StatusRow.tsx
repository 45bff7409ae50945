import { Badge } from "@components/feedback/Badge";
import { ListRow } from "@components/layout/ListRow";
import type { IconName } from "@components/media/Icon";
import type { Tone } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

type StatusRowProps = {
  icon: IconName;
  title: string;
  status?: string;
  tone: Tone;
  onPress: () => void;
};

/** Shows `status` as a badge, or as a second line when large text leaves no room for one. */
export function StatusRow({ status, tone, ...rowProps }: StatusRowProps) {
  const { isLargeText } = useLayoutSize();
  if (status === undefined || isLargeText) return <ListRow {...rowProps} subtitle={status} />;
  return (
    <ListRow
      {...rowProps}
      aria-label={`${rowProps.title}, ${status}`}
      trailing={<Badge label={status} tone={tone} />}
    />
  );
}
