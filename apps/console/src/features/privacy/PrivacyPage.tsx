import type { ReactNode } from 'react';
import { Page } from '../../ui/Page.tsx';
import { EraseCustomer } from './EraseCustomer.tsx';
import { Retention } from './Retention.tsx';

export function PrivacyPage(): ReactNode {
  return (
    <Page
      title="Privacy"
      description="Erasing removes a customer's name, contacts, address, notes, photos and signature, here and on agents' phones. Fees and dates stay for the books. Backups made earlier still hold them."
    >
      <EraseCustomer />
      <Retention />
    </Page>
  );
}
