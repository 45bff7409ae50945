/** Returns `1 store` or `1,200 stores`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` of a detail line: `Today · Store feed · 650 m`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Stops a line from breaking between a number and its unit, as in `450 g`. */
export function attachUnits(name: string): string {
  return name.replace(/(\d) (?=\S{1,3}(\s|$))/g, "$1\u00A0");
}
