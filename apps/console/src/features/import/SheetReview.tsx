import type { ImportOptions } from '@field-agent/contract';
import { Alert, Button, Fieldset, Grid, Group, Loader, Progress, Stack, Text } from '@mantine/core';
import { useSetState } from '@mantine/hooks';
import { FileSpreadsheet } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import type { ApiError } from '../../api/client.ts';
import { counted, useFormat } from '../../ui/format.ts';
import { ColumnsTable } from './ColumnsTable.tsx';
import { ForAllRows } from './ForAllRows.tsx';
import { ImportResult } from './ImportResult.tsx';
import { ReadingTabs } from './ReadingTabs.tsx';
import { Spelling } from './Spelling.tsx';
import { type ImportReply, useImport, usePreview } from './use-import.ts';

/** A browser also fails to send a file that was saved again after it was chosen. */
function causeOf({ problem, message }: ApiError): string {
  return problem ? message : `${message}, or the file has changed and must be chosen again.`;
}

function outcomeOf({ questions, counts: { tasks, skipped, rejected } }: ImportReply): string {
  if (questions.length > 0) return 'Waiting for your answer';
  return `${counted(tasks, 'task')}, ${skipped.toLocaleString()} skipped, ${rejected.toLocaleString()} rejected`;
}

export function SheetReview({ file, onClose }: { file: File; onClose: () => void }): ReactNode {
  const [typed, change] = useSetState<ImportOptions>({ day: useFormat().today() });
  const [corrections, setCorrections] = useState<Record<string, string>>({});
  const columns = Object.entries(corrections).map((pair) => pair.join(':'));
  const options = Object.fromEntries(
    Object.entries({ ...typed, columns: columns.join() }).filter(([, value]) => value !== ''),
  );
  const { reply, error, isCurrent, retry } = usePreview(file, options);
  const { run, progress } = useImport(file);
  const faults = error?.problem?.fields ?? [];
  const counts = reply?.counts;

  return (
    <Stack component="form" gap="lg" onSubmit={(event) => event.preventDefault()}>
      <Group>
        <FileSpreadsheet size={32} />
        <Stack gap={0} flex={1} miw="12rem">
          <Text fw={800} style={{ overflowWrap: 'anywhere' }}>
            {file.name}
          </Text>
          <Text size="sm" c="dimmed" role="status">
            {reply ? outcomeOf(run.data ?? reply) : !error && 'Reading the sheet'}
          </Text>
        </Stack>
        {!isCurrent && !error && <Loader size="sm" />}
        <Button variant="default" disabled={run.isPending} onClick={onClose}>
          Choose another file
        </Button>
        {counts && !run.data && (
          <Button
            disabled={!isCurrent || counts.tasks === 0}
            loading={run.isPending}
            onClick={({ currentTarget }) => currentTarget.form?.reportValidity() && run.mutate(options)}
          >
            Import {counted(counts.tasks, 'task')}
          </Button>
        )}
      </Group>
      {run.isPending && (
        <div>
          <Progress
            size="lg"
            aria-label="Import progress"
            value={progress ? (100 * progress.done) / progress.total : 0}
          />
          <Text size="sm" c="dimmed" mt={4}>
            {progress
              ? `${progress.done.toLocaleString()} of ${counted(progress.total, 'order')}`
              : 'Sending the sheet'}
          </Text>
        </div>
      )}
      {run.error && (
        <Alert color="red" title="The import did not finish">
          <Text size="sm">{causeOf(run.error)}</Text>
          <Text size="sm">Import it again: nothing is added twice.</Text>
        </Alert>
      )}
      {error && !faults.some(({ field }) => field in typed) && (
        <Alert color="red" title="The sheet could not be read">
          <Text size="sm">{causeOf(error)}</Text>
          {(error.problem?.status ?? 500) >= 500 && (
            <Button mt="sm" variant="default" onClick={retry}>
              Try again
            </Button>
          )}
        </Alert>
      )}
      {run.data && <ImportResult reply={run.data} />}
      {reply && !run.data && (
        <Fieldset variant="unstyled" disabled={run.isPending}>
          <Grid gap="xl">
            <Grid.Col span={{ base: 12, md: 3 }}>
              <ForAllRows
                options={typed}
                errors={Object.fromEntries(faults.map(({ field, message }) => [field, `This ${message}`]))}
                onChange={change}
              />
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 9 }}>
              {!typed.fee && reply.tasks.some(({ fee }) => Number(fee) === 0) && (
                <Alert color="yellow" role="status" mb="md" py="xs">
                  Tasks with no fee pay their agent nothing. Give a fee for all rows, or a template that has one.
                </Alert>
              )}
              <ReadingTabs reply={reply}>
                <Spelling
                  reply={reply}
                  options={typed}
                  onChange={(answer) => {
                    change(answer);
                    if ('sheet' in answer) setCorrections({});
                  }}
                />
                <ColumnsTable
                  columns={reply.columns}
                  corrections={corrections}
                  onCorrect={(correction) => setCorrections({ ...corrections, ...correction })}
                />
              </ReadingTabs>
            </Grid.Col>
          </Grid>
        </Fieldset>
      )}
    </Stack>
  );
}
