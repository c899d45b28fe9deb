import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoPurpose } from '../../device/photos';
import { IconButton } from '../../ui/Button';
import { Field, type FieldProps } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { PhotoButtons } from '../proof/PhotoButtons';
import { StoredImage } from '../proof/StoredImage';

/** Its value is an upload's key, the name of a photo just taken, or empty. */
export function PhotoField({
  value,
  purpose,
  onChange,
  ...field
}: FieldProps & { value: string; purpose?: PhotoPurpose; onChange: (value: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [taken, setTaken] = useState<string>();

  function take([name = '']: string[]): void {
    setTaken(name);
    onChange(name);
  }

  return (
    <Field {...field}>
      {value !== '' && (
        <Row>
          <StoredImage name={value} draft={purpose !== undefined || value === taken} label={field.label} />
          <IconButton
            label={t('{{subject}}: Remove', { subject: field.label })}
            glyph={Trash}
            onPress={() => onChange('')}
          />
        </Row>
      )}
      <PhotoButtons room={1} subject={field.label} purpose={purpose} onPicked={take} />
    </Field>
  );
}
