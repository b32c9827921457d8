// The page of an account form: its fields, a server error and the submit button.

import type { PropsWithChildren, ReactNode } from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ScrollScreen } from '../common/Screen';

interface AccountFormProps<
  Input extends FieldValues,
  Output,
> extends PropsWithChildren {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  introduction: string;
  submitLabel: string;
  onSubmit: () => void;
  /** Secondary actions, shown under the submit button. */
  links?: ReactNode;
}

export function AccountForm<Input extends FieldValues, Output>({
  form,
  title,
  introduction,
  submitLabel,
  onSubmit,
  links,
  children,
}: AccountFormProps<Input, Output>) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <FormProvider {...form}>
      <ScrollScreen title={title}>
        <AppText color="textSecondary">{introduction}</AppText>
        <View style={styles.fields}>{children}</View>
        <View style={styles.actions}>
          {errors.root?.message !== undefined && (
            <Banner tone="red" message={errors.root.message} />
          )}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
          {links}
        </View>
      </ScrollScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  actions: { gap: spacing.sm },
});
