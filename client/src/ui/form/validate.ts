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
  const result = endpoint.body?.(body);
  return result instanceof type.errors ? fieldProblems(result) : {};
}
