import { usePreventRemove } from 'expo-router';
import { createContext, type ReactNode, use, useState } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { reportError, showError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { type Reveal, useScroller } from '../../ui/useScroller';

const Submit = createContext(() => {});

export const RevealField = createContext<Reveal>(() => {});

/** For a form's last field, whose return key submits. */
export function useSubmitKey(): TextInputProps {
  return { enterKeyHint: 'go', onSubmitEditing: use(Submit) };
}

type Props<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  title: string;
  leading?: 'back' | 'none';
  submitLabel: string;
  /** Resolves with what to tell the agent if it did not work. What they typed stays. */
  onSubmit: (values: Values) => Promise<string | void>;
  /** For a form that takes a while to fill in. */
  askBeforeLeaving?: boolean;
  children: ReactNode;
};

export function FormScreen<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { form, title, leading, submitLabel, onSubmit, askBeforeLeaving = false, children } = props;
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState<{ repeat: () => void }>();
  const { scrollRef, reveal } = useScroller();
  usePreventRemove(askBeforeLeaving && isDirty && !isSubmitting && !isSubmitSuccessful, setLeaving);

  function submit(): void {
    if (isSubmitting) return;
    form
      .handleSubmit(
        async (values) => {
          const message = await onSubmit(values);
          if (message) form.setError('root', { message });
        },
        () => showError(t('Check the marked fields.')),
      )()
      .catch(reportError);
  }

  function discard(): void {
    form.reset();
    setLeaving(undefined);
    leaving?.repeat();
  }

  const footer = (
    <>
      {errors.root?.message && <Banner tone="danger" text={errors.root.message} />}
      <Button kind="main" label={submitLabel} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} leading={leading} footer={footer} scrollRef={scrollRef}>
      <FormProvider {...form}>
        <Submit value={submit}>
          <RevealField value={reveal}>{children}</RevealField>
        </Submit>
      </FormProvider>
      {leaving && (
        <Sheet
          title={t('Leave without saving?')}
          onClose={() => setLeaving(undefined)}
          footer={
            <>
              <Button kind="danger" label={t('Discard')} onPress={discard} />
              <Button kind="main" label={t('Keep editing')} onPress={() => setLeaving(undefined)} />
            </>
          }
        >
          <Text>{t('What you entered here will be lost.')}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
