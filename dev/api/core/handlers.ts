import type { LiveEvent } from "@api/socket";

import type { Records } from "../records";
import type { User } from "../users";
import type { RequestBody, ResponseBody, RouteKey, RouteParameters } from "./routeTypes";

export type RouteContext<Key extends RouteKey> = {
  path: RouteParameters<Key, "path">;
  /** Values are strings, as they arrive in the URL. */
  query: { [Name in keyof RouteParameters<Key, "query">]: string };
  body: RequestBody<Key>;
  /** The parts of a multipart request. */
  form: FormData;
  records: Records;
  user: User | undefined;
  /** Returns the signed-in user, or answers 401. */
  requireUser: () => User;
  emitEvent: (event: LiveEvent) => void;
};

/** A route without a JSON response returns nothing (204) or its own `Response`. */
type RouteResult<Key extends RouteKey> = [ResponseBody<Key>] extends [never]
  ? Response | void
  : ResponseBody<Key>;

export type AllRoutes = {
  [Key in RouteKey]: (context: RouteContext<Key>) => RouteResult<Key> | Promise<RouteResult<Key>>;
};

export type Routes = Partial<AllRoutes>;
