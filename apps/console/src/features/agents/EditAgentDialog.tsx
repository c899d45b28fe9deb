import { VEHICLE_TYPES } from '@field-agent/domain';
import { Select, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { upperFirst } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';
import { useWrite } from '../../api/queries.ts';
import { changedValues } from '../../ui/changed-values.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { fromWallClock, wallClock } from '../../ui/wall-clock.ts';
import type { AgentDialogProps } from './AgentDialogs.tsx';

export function EditAgentDialog({ agent, onClose }: AgentDialogProps): ReactNode {
  const { signupTemplate, timeZone } = useSettings();
  const fields = signupTemplate.fields.filter(({ type }) => type !== 'photo');
  const form = useForm({
    initialValues: {
      name: agent.name,
      email: agent.email ?? '',
      phone: agent.phone ?? '',
      vehicleType: agent.vehicleType,
      vehicleColour: agent.vehicleColour,
      vehiclePlate: agent.vehiclePlate,
      shiftEndsAt: wallClock(agent.shiftEndsAt, timeZone),
      templateAnswers: Object.fromEntries(fields.map(({ key }) => [key, agent.templateAnswers[key] ?? ''])),
    },
  });
  const save = useWrite('PATCH /office/agents/{id}', { form, onSuccess: onClose });

  function submit(values: typeof form.values): void {
    const before = form.getInitialValues();
    const { shiftEndsAt, templateAnswers, ...profile } = changedValues(before, values);
    const body = {
      ...profile,
      templateAnswers:
        templateAnswers && (changedValues(before.templateAnswers, templateAnswers) as typeof templateAnswers),
      shiftEndsAt: shiftEndsAt === '' ? null : shiftEndsAt && fromWallClock(shiftEndsAt, timeZone),
    };
    save.mutate({ params: { id: agent.id }, body });
  }

  return (
    <ConfirmDialog
      title={`Edit ${agent.name}`}
      confirmLabel="Save"
      pending={save.isPending}
      onConfirm={form.onSubmit(submit)}
      onClose={onClose}
    >
      <TextInput label="Name" required {...form.getInputProps('name')} />
      <TextInput
        label="Email"
        type="email"
        description={agent.inviteExpiresAt && 'After changing an address, invite them again.'}
        {...form.getInputProps('email')}
      />
      <TextInput label="Mobile number" type="tel" {...form.getInputProps('phone')} />
      <SimpleGrid cols={3} spacing="xs">
        <Select
          label="Vehicle"
          data={VEHICLE_TYPES.map((value) => ({ value, label: upperFirst(value) }))}
          {...form.getInputProps('vehicleType')}
        />
        <TextInput label="Colour" {...form.getInputProps('vehicleColour')} />
        <TextInput label="Plate" {...form.getInputProps('vehiclePlate')} />
      </SimpleGrid>
      <TextInput
        label="Shift ends"
        type="datetime-local"
        description={`In ${timeZone}.`}
        {...form.getInputProps('shiftEndsAt')}
      />
      {fields.map(({ key, label, type, options }) => {
        const input = { label, ...form.getInputProps(`templateAnswers.${key}`) };
        return type === 'dropdown' ? (
          <Select key={key} data={[...new Set(options)]} {...input} />
        ) : (
          <TextInput key={key} {...input} />
        );
      })}
    </ConfirmDialog>
  );
}
