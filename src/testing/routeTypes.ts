import type { RouteResponses } from '@/http/generated/routeResponses';

type Template = keyof RouteResponses;

/** Replaces each `{parameter}` of `Route` with `string`. */
type Pattern<Route> = Route extends `${infer Start}{${string}}${infer End}`
  ? `${Start}${string}${Pattern<End>}`
  : Route;

/** The slashes of `Route`, which tell `/posts/1` from `/posts/1/comments`. */
type Slashes<Route> = Route extends `${string}/${infer Rest}` ? `/${Slashes<Rest>}` : '';

type MatchingTemplate<Route> = {
  [Candidate in Template]: Route extends Pattern<Candidate>
    ? Slashes<Route> extends Slashes<Candidate>
      ? Candidate
      : never
    : never;
}[Template];

/** The response of a route such as `GET /posts/post-1`, or `never` if the API has no such route. */
export type RouteResponse<Route> = RouteResponses[Route extends Template
  ? Route
  : MatchingTemplate<Route>];

export type DeepPartial<Value> = Value extends (infer Item)[]
  ? DeepPartial<Item>[]
  : Value extends object
    ? { [Key in keyof Value]?: DeepPartial<Value[Key]> }
    : Value;
