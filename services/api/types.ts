import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

type JsonContent<Container> = Container extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type SuccessStatus = 200 | 201 | 202 | 204;

/** The JSON body of an operation's successful response; `undefined` if it has none. */
export type ResponseBody<
  Path extends keyof paths,
  Method extends keyof paths[Path],
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & SuccessStatus]>
  : never;

export type RequestBody<
  Path extends keyof paths,
  Method extends keyof paths[Path],
> = paths[Path][Method] extends { requestBody?: infer Body }
  ? JsonContent<NonNullable<Body>>
  : never;

export type CurrentUser = Schemas['User'];
