import { toPoint } from '@field-agent/domain';
import { Input, SegmentedControl, Select, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { useSettings } from '../../../api/office.ts';
import { AmountInput } from '../../../ui/AmountInput.tsx';
import { Section } from '../../../ui/Page.tsx';
import { MerchantField } from '../../places/MerchantField.tsx';
import { PlaceField } from '../../places/PlaceField.tsx';
import { TeamSelect } from '../../teams/TeamSelect.tsx';
import { AgentSelect } from './AgentSelect.tsx';
import { LABELS, pickupValuesOf, type TaskValues } from './values.ts';

export type TaskForm = UseFormReturnType<TaskValues>;

/** A form that acts on many tasks has no stops. */
export function useTaskForm(initialValues: TaskValues, { hasStops = true } = {}): TaskForm {
  return useForm<TaskValues>({
    initialValues,
    validate: {
      scheduledEnd: (end, { scheduledStart }) => (end && end < scheduledStart ? 'This is before the start' : null),
      customerAddress: ({ address, lat }) =>
        hasStops && !address.trim() && lat === null ? 'Give an address or set a pin' : null,
    },
  });
}

export function fieldOf(
  form: TaskForm,
  field: keyof TaskValues,
): ReturnType<TaskForm['getInputProps']> & { label: string } {
  return { label: LABELS[field], ...form.getInputProps(field) };
}

type TimeFieldProps = { form: TaskForm; field: 'scheduledStart' | 'scheduledEnd' | 'readyAt'; required?: boolean };

export function TimeField({ form, field, required }: TimeFieldProps): ReactNode {
  const { timeZone } = useSettings();
  const isElsewhere = new Intl.DateTimeFormat().resolvedOptions().timeZone !== timeZone;
  return (
    <TextInput
      type="datetime-local"
      min="2000-01-01T00:00"
      max="2999-12-31T23:59"
      required={required}
      description={isElsewhere && `${timeZone} time`}
      inputWrapperOrder={['label', 'input', 'description', 'error']}
      {...fieldOf(form, field)}
    />
  );
}

export function StopFields({ form }: { form: TaskForm }): ReactNode {
  const { pickupAddress, customerAddress } = form.getValues();
  const hadPickup = form.getInitialValues().pickupAddress.address !== '';
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl">
      <Section title="Pickup, if any">
        <MerchantField onPick={(merchant) => form.setValues(pickupValuesOf(merchant))} />
        <PlaceField
          data-autofocus={hadPickup ? undefined : true}
          {...fieldOf(form, 'pickupAddress')}
          value={pickupAddress}
        />
        <SimpleGrid cols={2} spacing="sm">
          <TextInput {...fieldOf(form, 'merchantName')} />
          <TextInput type="tel" {...fieldOf(form, 'merchantPhone')} />
        </SimpleGrid>
      </Section>
      <Section title="Drop">
        <PlaceField data-autofocus withAsterisk {...fieldOf(form, 'customerAddress')} value={customerAddress} />
        <TextInput {...fieldOf(form, 'customerName')} />
        <SimpleGrid cols={2} spacing="sm">
          <TextInput type="tel" {...fieldOf(form, 'customerPhone')} />
          <TextInput type="email" {...fieldOf(form, 'customerEmail')} />
        </SimpleGrid>
      </Section>
    </SimpleGrid>
  );
}

const KINDS = [
  { value: 'on_demand', label: 'Now' },
  { value: 'scheduled', label: 'Scheduled' },
];

type WorkProps = { form: TaskForm; isNew: boolean; currency?: string; cashCurrency?: string; isFeeFixed?: boolean };

export function WorkFields({ form, isNew, currency, cashCurrency = currency, isFeeFixed }: WorkProps): ReactNode {
  const { taskTemplates, dispatchMode } = useSettings();
  const { kind, templateId, teamId, pickupAddress: pickup, customerAddress: drop } = form.getValues();
  const template = taskTemplates.find(({ id }) => id === templateId);
  const hasDefaultFee = isNew && Boolean(template?.baseFee ?? template?.feePerKm);
  const onDemand = kind === 'on_demand';
  return (
    <Section title="The job">
      <SimpleGrid cols={{ base: 1, sm: 3 }} verticalSpacing="sm">
        {isNew && (
          <Input.Wrapper label={LABELS.kind} labelElement="div">
            <SegmentedControl
              fullWidth
              color="sign"
              aria-label={LABELS.kind}
              data={KINDS}
              {...form.getInputProps('kind')}
            />
          </Input.Wrapper>
        )}
        {!(isNew && onDemand) && (
          <>
            <TimeField form={form} field="scheduledStart" required />
            <TimeField form={form} field="scheduledEnd" required />
          </>
        )}
        <TimeField form={form} field="readyAt" />
        {taskTemplates.length > 0 && (
          <Select
            clearable
            placeholder="None"
            data={taskTemplates.map(({ id, name }) => ({ value: id, label: name }))}
            {...fieldOf(form, 'templateId')}
          />
        )}
        <AmountInput
          currency={currency}
          required={!hasDefaultFee}
          disabled={isFeeFixed}
          placeholder={hasDefaultFee ? "The template's" : undefined}
          description={isFeeFixed && 'Fixed once accepted. Adjust it under Pay.'}
          inputWrapperOrder={['label', 'input', 'description', 'error']}
          {...fieldOf(form, 'fee')}
        />
        <AmountInput currency={cashCurrency} placeholder="None" {...fieldOf(form, 'cashToCollect')} />
        <TeamSelect {...fieldOf(form, 'teamId')} />
        {isNew && (
          <AgentSelect
            clearable
            onDemand={onDemand}
            teamId={teamId}
            near={toPoint(pickup.lat, pickup.lng) ?? toPoint(drop.lat, drop.lng)}
            placeholder={onDemand && dispatchMode === 'automatic' ? 'Chosen automatically' : 'Choose later'}
            {...fieldOf(form, 'agentId')}
          />
        )}
      </SimpleGrid>
      {(template?.requires?.scan || form.getInitialValues().barcodes) && (
        <Textarea autosize maxRows={6} {...fieldOf(form, 'barcodes')} />
      )}
      <Textarea autosize minRows={2} maxRows={8} {...fieldOf(form, 'dispatchNotes')} />
    </Section>
  );
}
