// A form that validates with a shared schema and shows the server's refusal.

import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, getErrorMessage } from '../services/apiError';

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
    try {
      await sendRequest(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      const isFormField = field !== undefined && field in defaultValues;
      form.setError(isFormField ? (field as Path<Input>) : 'root', {
        message: getErrorMessage(error),
      });
    }
  });

  const { isSubmitting } = form.formState;
  function submitForm() {
    if (!isSubmitting) void submitValidValues();
  }

  return { form, submitForm };
}
