import { toWesternDigits } from '@field-agent/domain';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import { useController, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';
import { IconButton } from './Button';
import { Field, type FieldProps, useFieldBox } from './Field';
import { TARGET, TYPE, typeStyle, useColours } from './theme';

type Props = TextInputProps & FieldProps & { ref?: Ref<TextInputInstance> };

const NUMBER_PADS: TextInputProps['inputMode'][] = ['numeric', 'decimal', 'tel'];

export function TextField({ label, hint, error, secureTextEntry: secret, onChangeText, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const box = useFieldBox(error);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <TextInput
          {...(secret && { autoCapitalize: 'none', autoCorrect: false, secureTextEntry: !revealed })}
          {...input}
          onChangeText={(typed) =>
            onChangeText?.(NUMBER_PADS.includes(input.inputMode) ? toWesternDigits(typed) : typed)
          }
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={TYPE.body.mostScale}
          style={[
            box,
            typeStyle('body'),
            { color: colours.text },
            input.multiline && styles.multiline,
            secret && styles.secret,
          ]}
        />
        {secret && (
          <View style={styles.reveal}>
            <IconButton
              label={revealed ? t('Hide what I typed') : t('Show what I typed')}
              glyph={revealed ? EyeOff : Eye}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

/** A field of the `FormScreen` around it. */
export function FormField({ name, rules, ...props }: Pick<UseControllerProps, 'name' | 'rules'> & Props): ReactNode {
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  secret: { paddingEnd: TARGET.other },
  reveal: { position: 'absolute', end: 0, top: 0, bottom: 0, justifyContent: 'center' },
});
