import type { Type } from 'arktype';
import type { FastifyReply } from 'fastify';
import { jsonSchemaOf } from './jsonSchema';
import { JsonText } from './route';

type Fields = Record<string, unknown>;

/** Writes declared keys only, so no column reaches a client by accident. Compiled on first use, to start fast and small. */
export function serializerOf(declared: Type<object>): (answer: unknown, reply: FastifyReply) => string {
  let write: ((answer: Fields) => string) | undefined;
  return (answer, reply) => {
    if (answer instanceof JsonText) return answer.text;
    write ??= reply.compileSerializationSchema(jsonSchemaOf(declared) as Fields);
    return write(answer as Fields);
  };
}
