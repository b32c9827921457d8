// The text box of the search screen.

import { MAX_SEARCH_LENGTH } from '@highbeam/shared';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing, typography } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { SearchIcon, XIcon } from '../common/icons';
import { RoundButton } from '../common/RoundButton';
import { Surface } from '../common/Surface';

interface SearchInputProps {
  text: string;
  onChange: (text: string) => void;
}

export function SearchInput({ text, onChange }: SearchInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <Surface color="grouped" style={styles.box}>
      <Icon icon={SearchIcon} color="textSecondary" size={20} />
      <TextInput
        aria-label="Search places"
        autoCorrect={false}
        autoFocus
        keyboardAppearance={scheme}
        maxLength={MAX_SEARCH_LENGTH}
        placeholder="Town, street or place"
        placeholderTextColor={colors.textSecondary}
        returnKeyType="search"
        value={text}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && (
        <RoundButton
          icon={XIcon}
          iconColor="textSecondary"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.round,
  },
  input: {
    ...typography.row,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
