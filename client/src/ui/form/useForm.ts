import type { AnyInput, Body, Name, Params, Reply } from '@classroom/contract/api';
import { ApiError, type FieldProblems } from '@classroom/contract/errors';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { callEndpoint } from '@/sync/api';
import { fieldMessage } from '../errorMessage';

type Options<N extends Name> = (keyof Params<N> extends never ? unknown : { params: Params<N> }) & {
  initial: Body<N>;
  /** Shapes the values into the body, before they are checked. */
  prepare?: (values: Body<N>) => Body<N>;
  /** Runs once the body has passed its check, as to upload a photo that it names. */
  beforeSend?: (body: Body<N>) => Promise<unknown>;
  /** Runs once the server has accepted. The form stays busy until this settles. */
  onDone: (reply: Reply<N>) => unknown;
};

type Key<Values> = keyof Values & string;
type TextKey<Values> = { [K in Key<Values>]: Values[K] extends string | undefined ? K : never }[Key<Values>];

export interface Form<Values> {
  values: Values;
  /** Props for a `TextField`. */
  text(key: TextKey<Values>): {
    value: string;
    onChange: (value: string) => void;
    error: string | undefined;
    ref: (input: TextInput | null) => void;
    onSubmitEditing: () => void;
    blurOnSubmit: false;
  };
  /** Props for any other control that takes `value` and `onChange`. */
  field<K extends Key<Values>>(key: K): { value: Values[K]; onChange: (value: Values[K]) => void; error?: string };
  problems: FieldProblems;
  /** A failure that belongs to no field on screen. `FormError` shows it. */
  error: unknown;
  changed: boolean;
  busy: boolean;
  submit(): Promise<void>;
}

// Without the validator (it failed to download), the server's own check still answers.
const loadValidator = () => import('./validate').catch(() => undefined);

/** A form for one endpoint. Its body's schema in the contract checks it here, as it does again on the server. */
export function useForm<N extends Name>(name: N, options: Options<N>): Form<Body<N>> {
  const [values, setValues] = useState(options.initial);
  const [problems, setProblems] = useState<FieldProblems>({});
  const [error, setError] = useState<unknown>();
  const [changed, setChanged] = useState(false);
  const [busy, setBusy] = useState(false);
  const submitting = useRef(false);
  const shownKeys = useRef(new Set<string>()).current;
  // Each render attaches the refs anew, so this stays in the order of the screen.
  const inputs = useRef(new Map<Key<Body<N>>, TextInput>()).current;

  // While the person types, and so never for a form that is only looked at.
  useEffect(() => {
    if (changed) void loadValidator();
  }, [changed]);

  const belongsTo = (key: string) => (path: string) => path === key || path.startsWith(`${key}.`);

  function showFailure(failure: unknown) {
    const found = (failure instanceof ApiError && failure.details.fields) || {};
    const paths = Object.keys(found);
    const isFaulty = (key: string) => paths.some(belongsTo(key));
    setProblems(found);
    if (![...shownKeys].some(isFaulty)) setError(failure);
    [...inputs].find(([key]) => isFaulty(key))?.[1].focus();
  }

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    setBusy(true);
    setError(undefined);
    setProblems({});
    try {
      const body = options.prepare?.(values) ?? values;
      const fields = (await loadValidator())?.validate(name, body) ?? {};
      if (Object.keys(fields).length > 0) throw new ApiError('invalid', { fields });
      await options.beforeSend?.(body);
      const reply = await callEndpoint(name, { params: (options as AnyInput).params, body });
      await options.onDone(reply as Reply<N>);
      setChanged(false);
    } catch (failure) {
      showFailure(failure);
    } finally {
      submitting.current = false;
      setBusy(false);
    }
  }

  function field<K extends Key<Body<N>>>(key: K) {
    shownKeys.add(key);
    const problem = Object.entries(problems).find(([path]) => belongsTo(key)(path))?.[1];
    return {
      value: values[key],
      error: problem && fieldMessage(problem),
      onChange(value: Body<N>[K]) {
        setValues((current) => ({ ...(current as object), [key]: value }) as Body<N>);
        setProblems((current) => Object.fromEntries(Object.entries(current).filter(([path]) => !belongsTo(key)(path))));
        setChanged(true);
      },
    };
  }

  /** Enter moves on to the next empty field, and submits when there is none. */
  function advanceFrom(key: Key<Body<N>>) {
    const keys = [...inputs.keys()];
    const next = keys.slice(keys.indexOf(key) + 1).find((each) => !values[each]);
    if (next) inputs.get(next)?.focus();
    else void submit();
  }

  function text(key: TextKey<Body<N>>): ReturnType<Form<Body<N>>['text']> {
    const { value, onChange, error: message } = field(key);
    return {
      value: String(value ?? ''),
      onChange: onChange as (value: string) => void,
      error: message,
      ref: (input) => void (input ? inputs.set(key, input) : inputs.delete(key)),
      onSubmitEditing: () => advanceFrom(key),
      blurOnSubmit: false,
    };
  }

  return { values, text, field, problems, error, changed, busy, submit };
}
