import type { BodyOf } from '@field-agent/contract';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { useWrite } from '../../api/queries.ts';

type Change = BodyOf<'PATCH /office/settings'>;

/** What a `SettingsForm` needs, for a page that edits some of the settings. */
export function useSettingsForm<Values extends Record<string, unknown>>(
  stored: Values,
  toChange: (values: Values) => Change,
): { form: UseFormReturnType<Values>; stored: Values; save: (values: Values) => Promise<unknown> } {
  const form = useForm<Values>({ initialValues: stored });
  const change = useWrite('PATCH /office/settings', { form });
  return { form, stored, save: (values) => change.mutateAsync({ body: toChange(values) }) };
}
