// A form that validates with a shared schema and shows the server's refusal.

import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { ApiError, getErrorMessage } from '../services/apiError';
import { useExclusiveAction } from './useExclusiveAction';

export function useAccountForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  sendRequest: (values: Output) => Promise<void>
) {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema),
  });

  const submitValidValues = form.handleSubmit(async values => {
    // The keyboard would cover the spinner and a refusal.
    Keyboard.dismiss();
    try {
      await sendRequest(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      const isFormField = field !== undefined && field in defaultValues;
      form.setError(
        isFormField ? (field as Path<Input>) : 'root',
        {
          message: getErrorMessage(error),
        },
        { shouldFocus: isFormField }
      );
    }
  });

  return { form, submitForm: useExclusiveAction(submitValidValues) };
}
