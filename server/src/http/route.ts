import type { AnyObjectSchema, InferType } from 'yup';
import type { Context } from '../context';
import { validate } from './input';

export interface Route {
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  status: number;
  /** Checks the query string of a GET, and the body of anything else. */
  schema: AnyObjectSchema;
  /** It reads enough rows to hold up a sale. */
  isLong?: boolean;
  run(context: Context, input: unknown, id: string): object;
}

/** `id` is the path's `:id`, where it has one. */
type Handler<Input> = (context: Context, input: Input, id: string) => object;

function routeMaker(method: Route['method'], status: number) {
  return <Schema extends AnyObjectSchema>(
    path: string,
    schema: Schema,
    handle: Handler<InferType<Schema>>,
  ): Route => ({
    method,
    path,
    status,
    schema,
    run: (context, input, id) => handle(context, validate(schema, input), id),
  });
}

export const route = {
  get: routeMaker('get', 200),
  /** A POST that makes a record. */
  create: routeMaker('post', 201),
  post: routeMaker('post', 200),
  patch: routeMaker('patch', 200),
  delete: routeMaker('delete', 200),
};
