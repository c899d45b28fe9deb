import type { TemplateField } from '@field-agent/domain';
import { NativeSelect, Stack, Text, TextInput } from '@mantine/core';
import { Camera, Hash, Phone } from 'lucide-react';
import type { ReactNode } from 'react';

const ALWAYS_ASKED = ['Name', 'Email or mobile number', 'Password', 'Confirm password'];
const HINTS: Partial<Record<TemplateField['type'], ReactNode>> = {
  number: <Hash size={16} />,
  phone: <Phone size={16} />,
  photo: <Camera size={16} />,
};

export function SignUpPreview({ fields }: { fields: TemplateField[] }): ReactNode {
  const unusable = { readOnly: true, tabIndex: -1 };
  return (
    <Stack
      component="section"
      aria-label="Preview"
      w="18rem"
      gap="xs"
      p="md"
      bg="var(--ground)"
      bd="6px solid var(--mantine-color-text)"
      bdrs={28}
    >
      <Text size="xs" c="dimmed" ta="center">
        As agents will see it
      </Text>
      <Text size="xl" fw={800}>
        Sign up
      </Text>
      {ALWAYS_ASKED.map((label) => (
        <TextInput key={label} label={label} withAsterisk {...unusable} />
      ))}
      {fields.map(({ key, label, type, required, options = [] }) => {
        const shared = { label: label || 'New question', withAsterisk: required };
        return type === 'dropdown' ? (
          <NativeSelect key={key} {...shared} data={options} />
        ) : (
          <TextInput key={key} {...shared} {...unusable} leftSection={HINTS[type]} />
        );
      })}
      <Text mt="xs" p="sm" bg="var(--warning)" c="var(--ink)" bdrs={8} fw={800} ta="center">
        Create account
      </Text>
    </Stack>
  );
}
