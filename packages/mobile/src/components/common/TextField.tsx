// A labelled text input with its hint or error beneath it.

import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, typography } from '../../theme/theme';
import { AppText } from './AppText';
import { EyeIcon, EyeOffIcon } from './icons';
import { RoundButton } from './RoundButton';
import { Surface } from './Surface';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onBlur' | 'onFocus'
> {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isPassword,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.transparent;
  useAnnouncement(isFocused ? error : undefined);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Surface
        color="grouped"
        style={[
          styles.box,
          { borderColor: error ? colors.redText : focusColor },
        ]}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={isPassword && !isRevealed}
          // The keyboard stays open on the way to the next field.
          submitBehavior={
            inputProps.returnKeyType === 'next' ? 'submit' : undefined
          }
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {isPassword && (
          <RoundButton
            icon={isRevealed ? EyeOffIcon : EyeIcon}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="transparent"
            iconColor="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Surface>
      {error !== undefined && (
        <AppText role="alert" variant="secondary" color="redText">
          {error}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radii.md,
  },
  input: {
    ...typography.row,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
