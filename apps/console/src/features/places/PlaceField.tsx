import { type Point, toPoint } from '@field-agent/domain';
import { Anchor, Group, Stack, Text, TextInput, type TextInputProps } from '@mantine/core';
import { MapPin, MapPinOff } from 'lucide-react';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { call } from '../../api/client.ts';
import { useWrite } from '../../api/queries.ts';
import { PinPicker } from './PinPicker.tsx';

export type Place = { address: string; lat: number | null; lng: number | null };

type Props = Omit<TextInputProps, 'value' | 'onChange'> & { value: Place; onChange: (place: Place) => void };

const NO_PIN = { lat: null, lng: null };

/** An address with its pin. A pin that a person sets is remembered for that address. */
export function PlaceField({ value, onChange, ...input }: Props): ReactNode {
  const id = useId();
  const [picking, setPicking] = useState(false);
  const remember = useWrite('PUT /office/address-pins');
  const point = toPoint(value.lat, value.lng);
  // A pin set before any address belongs to the address that is typed next.
  const pinAwaitsAddress = useRef(false);
  const wasTyped = useRef(false);
  const latest = useRef({ value, onChange });
  useEffect(() => void (latest.current = { value, onChange }));

  function pick({ lat, lng }: Point): void {
    const { address } = value;
    onChange({ address, lat, lng });
    pinAwaitsAddress.current = !address.trim();
    if (address.trim()) remember.mutate({ body: { address, lat, lng } });
  }

  async function finishTyping(): Promise<void> {
    if (!wasTyped.current || !value.address.trim()) return;
    wasTyped.current = false;
    if (point) return pick(point);
    // The field then says that there is no pin, and Find gives the cause.
    const found = await call('GET /office/places', { query: { text: value.address } }).catch(() => undefined);
    const [only, another] = found?.matches ?? [];
    const now = latest.current;
    if (only && !another && now.value.address === value.address && now.value.lat === null) {
      now.onChange({ address: only.source === 'link' ? only.label : value.address, lat: only.lat, lng: only.lng });
    }
  }

  return (
    <Stack gap={4}>
      <TextInput
        autoComplete="off"
        {...input}
        id={id}
        value={value.address}
        onBlur={() => void finishTyping()}
        onChange={({ currentTarget }) => {
          wasTyped.current = true;
          if (!value.address && point) pinAwaitsAddress.current = true;
          onChange({ ...(pinAwaitsAddress.current ? value : NO_PIN), address: currentTarget.value });
        }}
      />
      <Group gap={6} c="dimmed">
        {point ? <MapPin size={14} /> : <MapPinOff size={14} />}
        <Text size="xs" flex={1} aria-live="polite">
          {point ? `Pinned at ${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` : 'No pin'}
        </Text>
        <Anchor
          component="button"
          type="button"
          size="xs"
          fw={700}
          mih={24}
          aria-expanded={picking}
          aria-describedby={`${id}-label`}
          onClick={() => setPicking(!picking)}
        >
          {picking ? 'Hide map' : point ? 'Move pin' : 'Set pin'}
        </Anchor>
      </Group>
      {picking && <PinPicker address={value.address} point={point} onPick={pick} />}
    </Stack>
  );
}
