import { Anchor, Button, Group, Modal, Stack, Table, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useApi } from '../../api/queries.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { StatusBadge } from '../task/StatusBadge.tsx';
import { NewTaskForm } from './NewTaskForm.tsx';

export function TodayPage(): ReactNode {
  const query = useApi('GET /office/tasks', { query: {} }, ['tasks']);
  const [creating, dialog] = useDisclosure();
  return (
    <Stack>
      <Group justify="space-between">
        <Title size="h2">Today</Title>
        <Button leftSection={<Plus size={18} />} onClick={dialog.open}>
          New task
        </Button>
      </Group>
      <Modal
        opened={creating}
        onClose={dialog.close}
        title="New on-demand task"
        size="lg"
        closeButtonProps={{ 'aria-label': 'Close' }}
      >
        <NewTaskForm onCreated={dialog.close} />
      </Modal>
      <Loaded query={query}>
        {({ tasks }) =>
          tasks.length === 0 ? (
            <Text c="dimmed">No tasks yet. Create one, and it is offered to an available agent.</Text>
          ) : (
            <Table
              verticalSpacing="sm"
              data={{
                head: ['Task', 'Customer', 'Address', 'Agent', 'Status'],
                body: tasks.map((task) => [
                  <Anchor key="code" component={Link} to={`/tasks/${task.id}`} fw={700}>
                    {task.serviceCode}
                  </Anchor>,
                  task.customerName,
                  task.customerAddress,
                  task.agentName,
                  <StatusBadge key="status" status={task.status} />,
                ]),
              }}
            />
          )
        }
      </Loaded>
    </Stack>
  );
}
