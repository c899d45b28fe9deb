import { Button, Code, Table, Text, TextInput, VisuallyHidden } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import { MapPin, Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApi, useWrite } from '../../api/queries.ts';
import { Empty } from '../../ui/Empty.tsx';
import { Loaded } from '../../ui/Loaded.tsx';
import { Section } from '../../ui/Page.tsx';

export function RememberedPins(): ReactNode {
  const [startsWith, setStartsWith] = useDebouncedState('', 200);
  const query = useApi('GET /office/address-pins', { query: { startsWith } }, ['places']);
  const forget = useWrite('DELETE /office/address-pins');
  return (
    <Section
      title="Remembered pins"
      description={
        <>
          A task that comes with one of these addresses gets its pin, whether it is typed, imported or sent by another
          system.{' '}
          {query.data?.canLookUp === false && (
            <>
              To look up other addresses, set <Code>GEOCODER_URL</Code> on the server.
            </>
          )}
        </>
      }
      actions={
        <TextInput
          size="xs"
          type="search"
          aria-label="Find a pin"
          placeholder="Address starts with"
          leftSection={<Search size={14} />}
          onChange={({ currentTarget }) => setStartsWith(currentTarget.value)}
        />
      }
    >
      <Loaded query={query}>
        {({ pins, more }) =>
          pins.length === 0 ? (
            <Empty icon={MapPin} title={startsWith ? 'No address starts like that' : 'No pins yet'}>
              Choose Set pin under any address, then click the map or paste a map link.
            </Empty>
          ) : (
            <Table>
              {more && <Table.Caption>These are the first {pins.length}. Search to find others.</Table.Caption>}
              <Table.Thead>
                <Table.Tr>
                  <Table.Th>Address</Table.Th>
                  <Table.Th>Pin</Table.Th>
                  <Table.Th>
                    <VisuallyHidden>Forget</VisuallyHidden>
                  </Table.Th>
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {pins.map(({ address, lat, lng }) => (
                  <Table.Tr key={address}>
                    <Table.Td>{address}</Table.Td>
                    <Table.Td>
                      <Text size="sm" c="dimmed">{`${lat.toFixed(5)}, ${lng.toFixed(5)}`}</Text>
                    </Table.Td>
                    <Table.Td ta="end">
                      <Button size="compact-sm" variant="subtle" onClick={() => forget.mutate({ query: { address } })}>
                        Forget<VisuallyHidden> {address}</VisuallyHidden>
                      </Button>
                    </Table.Td>
                  </Table.Tr>
                ))}
              </Table.Tbody>
            </Table>
          )
        }
      </Loaded>
    </Section>
  );
}
