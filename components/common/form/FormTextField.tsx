import type {ParseKeys} from 'i18next';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shows a counter such as "16/40". Longer text is kept, for the schema to reject. */
  characterLimit?: number;
}

/** A `TextField` bound to react-hook-form. The form's error messages are translation keys. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  characterLimit,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const errorKey = fieldState.error?.message as ParseKeys | undefined;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={errorKey && t(errorKey)}
      suffix={
        characterLimit ? `${field.value.length}/${characterLimit}` : undefined
      }
      {...fieldProps}
    />
  );
}
