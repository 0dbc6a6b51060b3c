// Only useForm imports this, and on demand: a static import anywhere would put arktype in the first load.
import './jitless';
import type { Name } from '@classroom/contract/api';
import type { Endpoint } from '@classroom/contract/endpoint';
import { endpoints } from '@classroom/contract/endpoints';
import type { FieldProblems } from '@classroom/contract/errors';
import { fieldProblems } from '@classroom/contract/fieldProblems';
import { type } from 'arktype';

export function validate(name: Name, body: unknown): FieldProblems {
  const endpoint: Endpoint = endpoints[name];
  // As the server will get it. A schema refuses an optional key that holds `undefined`, which JSON leaves out.
  const result = endpoint.body?.(JSON.parse(JSON.stringify(body)));
  return result instanceof type.errors ? fieldProblems(result) : {};
}
