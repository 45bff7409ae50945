const PAGE_SIZE = 20;

/** Thrown by a route to answer with the server's error shape. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  toResponse(): Response {
    const error = { code: this.code, message: this.message };
    return Response.json({ error }, { status: this.status });
  }
}

/** Returns `record`, or answers 404 with `code`. */
export function requireRecord<Item>(record: Item | undefined, code = "not_found"): Item {
  if (record === undefined) {
    throw new HttpError(404, code, "Not found.");
  }
  return record;
}

export function paginateItems<Item>(items: Item[], page: string | undefined) {
  const pageNumber = Number(page ?? 1);
  const endIndex = pageNumber * PAGE_SIZE;
  return {
    items: items.slice(endIndex - PAGE_SIZE, endIndex),
    nextPage: endIndex < items.length ? pageNumber + 1 : null,
  };
}
