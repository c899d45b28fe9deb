import type { Point } from '@field-agent/domain';
import { Button, Group, NavLink, Stack, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { MapPin } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { type ApiError, call } from '../../api/client.ts';
import { StreetMap } from '../../ui/StreetMap.tsx';
import { useMerchants } from './useMerchants.ts';

type Props = { address: string; point: Point | null; onPick: (point: Point) => void };

/** Finds a point by a pasted link, by look-up or on the map. */
export function PinPicker({ address, point, onPick }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const merchants = useMerchants();
  const home = merchants.flatMap(({ lat, lng }) => (lat === null || lng === null ? [] : { lat, lng }));
  const find = useMutation({
    mutationFn: (text: string) => call('GET /office/places', { query: { text } }),
    onSuccess({ matches: [only, another] }) {
      if (only && !another) onPick({ lat: only.lat, lng: only.lng });
    },
  });
  const search = (text: string): void => (text.trim() ? find.mutate(text) : undefined);
  const fault = (find.error as ApiError | null)?.problem?.fields?.[0];
  const { matches = [], canLookUp } = find.data ?? {};
  const found = matches.findIndex(({ lat, lng }) => lat === point?.lat && lng === point.lng);

  return (
    <Stack gap="xs">
      <Group gap="xs" align="start" wrap="nowrap">
        <TextInput
          flex={1}
          aria-label="Map link or coordinates"
          placeholder="Paste a map link or coordinates"
          value={typed}
          error={fault ? `This ${fault.message}` : find.error?.message}
          onChange={({ currentTarget }) => setTyped(currentTarget.value)}
          onPaste={({ clipboardData }) => search(clipboardData.getData('text'))}
          onKeyDown={(event) => {
            if (event.key !== 'Enter') return;
            event.preventDefault();
            search(typed || address);
          }}
        />
        <Button variant="default" loading={find.isPending} onClick={() => search(typed || address)}>
          Find
        </Button>
      </Group>
      {find.isSuccess && matches.length === 0 && (
        <Text size="sm" role="status">
          {canLookUp ? 'Nothing was found.' : 'Address look-up is not set up.'} Paste a map link, or click the map.
        </Text>
      )}
      {matches[0]?.source === 'look_up' && (
        <div>
          {matches.map(({ label, lat, lng }, index) => (
            <NavLink
              key={index}
              component="button"
              type="button"
              label={label}
              active={index === found}
              leftSection={<MapPin size={16} />}
              onClick={() => onPick({ lat, lng })}
            />
          ))}
          <Text size="xs" c="dimmed">
            Addresses © OpenStreetMap contributors
          </Text>
        </div>
      )}
      <StreetMap
        h={220}
        label="Click or press Enter to drop the pin"
        pins={point ? [{ id: 'pin', ...point }] : []}
        frame={matches.length > 0 ? matches : point ? [point] : home}
        frameKey={JSON.stringify(matches)}
        onMapClick={onPick}
      />
    </Stack>
  );
}
