import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { type FieldPathByValue, useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { MAX_SERVER_NAME_LENGTH } from '@/constants/limits';
import type { ServerFormErrorCode, ServerFormValues } from '@/domain/server-form/server-form';

type FieldName = FieldPathByValue<ServerFormValues, string>;

type FormFieldProps = Omit<TextFieldProps, 'ref' | 'value' | 'error'> & {
  name: FieldName;
  /** The field that the return key moves to. Without it, the key closes the keyboard. */
  nextName?: FieldName;
};

function describeError(code: ServerFormErrorCode, t: TFunction): { error: string; hint?: string } {
  const error = t(`editor.errors.${code}`, { maxNameLength: MAX_SERVER_NAME_LENGTH });
  const hasHint =
    code === 'missingScheme' || code === 'insecureAddress' || code === 'plainHttpPort';
  return hasHint ? { error, hint: t(`editor.errorHints.${code}`) } : { error };
}

/** A `TextField` bound to the server form. `onChangeText` runs before the form has the text. */
export function FormField({
  name,
  nextName,
  onChangeText,
  ...textFieldProps
}: FormFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clearErrors, setFocus } = useFormContext<ServerFormValues>();
  const { field, fieldState } = useController<ServerFormValues, FieldName>({ name });
  const { ref, value, onChange } = field;
  const errorCode = fieldState.error?.message as ServerFormErrorCode | undefined;

  function changeText(text: string): void {
    onChangeText?.(text);
    clearErrors(name);
    onChange(text);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={changeText}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => setFocus(nextName))}
      {...textFieldProps}
      {...(errorCode && describeError(errorCode, t))}
    />
  );
}
