import '@mantine/dropzone/styles.css';
import { Button } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { Download, FileSpreadsheet } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { call } from '../../api/client.ts';
import { download } from '../../api/download.ts';
import { Empty } from '../../ui/Empty.tsx';
import { Page } from '../../ui/Page.tsx';
import { ExportTasks } from './ExportTasks.tsx';
import { SheetReview } from './SheetReview.tsx';

export function ImportPage(): ReactNode {
  const [file, setFile] = useState<File>();
  if (file) {
    return (
      <Page title="Import orders" wide>
        <SheetReview file={file} onClose={() => setFile(undefined)} />
      </Page>
    );
  }
  return (
    <Page
      wide
      title="Import orders"
      description="Bring the sheet you already have. You see how it is read before any task is made."
      actions={
        <Button
          variant="default"
          leftSection={<Download size={16} />}
          onClick={() => download('sample-orders.csv', call('GET /office/imports/sample', {}))}
        >
          Sample sheet
        </Button>
      }
    >
      <Dropzone multiple={false} inputProps={{ 'aria-label': 'Order sheet' }} onDrop={([first]) => setFile(first)}>
        <Empty
          icon={FileSpreadsheet}
          title="Drop a CSV or XLSX file here"
          action={<Button component="span">Choose a file</Button>}
        >
          Your own columns, or an export from Shopify, WooCommerce, Onfleet, Tookan, Detrack, CoopCycle or Route4Me.
        </Empty>
      </Dropzone>
      <ExportTasks />
    </Page>
  );
}
