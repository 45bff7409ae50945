import type { paths } from "@api/schema";

type Method = "delete" | "get" | "patch" | "post" | "put";

/** Every operation of the generated schema, such as `GET /products/{gtin}`. */
export type RouteKey = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends undefined ? never : `${Uppercase<Name>} ${Path}`;
  }[Method];
}[keyof paths];

type Operation<Key> = Key extends `${infer Name} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Name> & Method]
  : never;

type JsonContent<Message> = Message extends { content: { "application/json": infer Body } }
  ? Body
  : never;

type SuccessResponse<Key> =
  Operation<Key> extends { responses: infer Responses }
    ? Responses[keyof Responses & (200 | 201 | 202)]
    : never;

export type RouteParameters<Key, Location extends "path" | "query"> =
  Operation<Key> extends { parameters: { [Name in Location]?: infer Values } }
    ? NonNullable<Values>
    : never;

export type RequestBody<Key extends RouteKey> =
  Operation<Key> extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : never;

export type ResponseBody<Key extends RouteKey> = JsonContent<SuccessResponse<Key>>;
