import { errorMessage } from '../errorMessage';
import { Note } from '../Note';

/** A form's failure that belongs to no one field. Put it just above the button. */
export function FormError({ form }: { form: { error: unknown } }) {
  return form.error ? <Note tone="error" icon="alert-circle-outline" text={errorMessage(form.error)} /> : null;
}
