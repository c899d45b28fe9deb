import { StorageError } from '@field-agent/sync';
import { toast } from 'burnt';
import { i18n } from '../i18n';

export function showError(title: string): void {
  void toast({ title, preset: 'error', haptic: 'error' });
}

export function reportError(error: unknown): void {
  console.warn(error);
  showError(
    error instanceof StorageError ? i18n.t('Not saved. Free some storage.') : i18n.t('That did not work. Try again.'),
  );
}
