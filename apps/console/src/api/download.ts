import { MINUTE } from '@field-agent/domain';
import { notifications } from '@mantine/notifications';

/** Saves a reply as a file. A plain link cannot, because the request needs the caller's token. */
export function download(fileName: string, reply: Promise<Blob>): void {
  reply.then(
    (blob) => {
      const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName });
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
    },
    (error: Error) => notifications.show({ color: 'red', message: error.message }),
  );
}
