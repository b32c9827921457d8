// The loading, empty and error states of a screen or list.

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useStores';
import { getErrorMessage } from '../../services/apiError';
import { radii, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { CircleAlertIcon, CloudOffIcon, type IconComponent } from './icons';
import { Surface } from './Surface';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Surface color="accentSoft" style={styles.iconCircle}>
        <Icon icon={icon} color="accent" size={30} />
      </Surface>
      <AppText variant="header" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && (
        <Button {...action} variant="secondary" style={styles.action} />
      )}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? CircleAlertIcon : CloudOffIcon}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.accent}
      />
      <AppText color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  iconCircle: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  action: { marginTop: spacing.md },
});
