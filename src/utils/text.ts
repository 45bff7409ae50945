/** Returns `1 store` or `1,200 stores`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` of a detail line: `Today · Store feed · 650 m`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
