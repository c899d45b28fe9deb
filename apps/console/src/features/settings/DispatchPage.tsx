import type { VehicleType } from '@field-agent/domain';
import { Anchor, NumberInput, Radio, SimpleGrid, Stack, Switch, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useSettings } from '../../api/office.ts';
import { Page, Section } from '../../ui/Page.tsx';
import { SettingsForm } from './SettingsForm.tsx';
import { useCanWriteToPeople } from './useCanWriteToPeople.ts';
import { useSettingsForm } from './useSettingsForm.ts';

const VEHICLES: Record<VehicleType, string> = { bike: 'Bike', scooter: 'Scooter', car: 'Car', van: 'Van' };

function forEachVehicle<From, To>(
  { bike, scooter, car, van }: Record<VehicleType, From>,
  convert: (value: From) => To,
): Record<VehicleType, To> {
  return { bike: convert(bike), scooter: convert(scooter), car: convert(car), van: convert(van) };
}

export function DispatchPage(): ReactNode {
  const { dispatchMode, offerSeconds, sendTrackingLinks, vehicleSpeeds, chatEnabled } = useSettings();
  const editing = useSettingsForm(
    {
      dispatchMode,
      offerSeconds,
      sendTrackingLinks,
      chatEnabled,
      vehicleSpeeds: forEachVehicle(vehicleSpeeds, String),
    },
    (values) => ({
      ...values,
      vehicleSpeeds: forEachVehicle(values.vehicleSpeeds, (typed) => Number(typed.replace(',', '.'))),
    }),
  );
  const inputOf = editing.form.getInputProps;
  return (
    <Page title="Dispatch">
      <SettingsForm {...editing}>
        <Section title="On-demand tasks">
          <Radio.Group label="Who chooses the agent" {...inputOf('dispatchMode')}>
            <Stack gap="sm" mt="xs">
              <Radio
                value="automatic"
                label="Automatic"
                description="Each task is offered to the best-placed available agent, then to the next."
              />
              <Radio
                value="manual"
                label="Manual"
                description="Each task waits on top of the board until a dispatcher assigns it."
              />
            </Stack>
          </Radio.Group>
          <NumberInput
            label="Seconds to answer a request"
            description="After this it counts as declined."
            maw="16rem"
            required
            hideControls
            allowDecimal={false}
            {...inputOf('offerSeconds')}
          />
        </Section>
        <Section
          title="Speed in town"
          description="In km/h along the straight line. Dispatch and planning estimate rides with it."
        >
          <SimpleGrid cols={{ base: 2, xs: 4 }}>
            {Object.entries(VEHICLES).map(([type, label]) => (
              <TextInput
                key={type}
                label={label}
                required
                inputMode="decimal"
                pattern=" *[0-9]+([.,][0-9]+)? *"
                {...inputOf(`vehicleSpeeds.${type}`)}
              />
            ))}
          </SimpleGrid>
        </Section>
        <Section title="Agents">
          <Switch
            label="Chat with agents"
            description="Adds a thread with dispatch to the app, and a Chat page here."
            {...inputOf('chatEnabled', { type: 'checkbox' })}
          />
        </Section>
        <Section title="Customers">
          <Switch
            label="Send customers a tracking link"
            description="By SMS or mail. You can always copy a link from its task."
            {...inputOf('sendTrackingLinks', { type: 'checkbox' })}
          />
          {useCanWriteToPeople() === false && (
            <Text size="sm">
              Nothing is sent until{' '}
              <Anchor component={Link} to="/settings/messages" inherit>
                mail or SMS works
              </Anchor>
              .
            </Text>
          )}
        </Section>
      </SettingsForm>
    </Page>
  );
}
