// The hairline between two rows.

import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import { Surface } from './Surface';

export function Separator() {
  return <Surface color="separator" style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth, marginLeft: spacing.lg },
});
