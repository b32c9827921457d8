// The user's invite code, to share or copy.

import { StyleSheet } from 'react-native';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CopyIcon, GiftIcon, ShareIcon } from '../../components/common/icons';
import { ScrollScreen } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/StateMessage';
import { Surface } from '../../components/common/Surface';
import { useRuntime } from '../../context/RuntimeContext';
import { useUser } from '../../hooks/useStores';
import { radii, spacing } from '../../theme/theme';

export function InviteScreen() {
  const { invites, toasts } = useRuntime().services;
  const inviteCode = useUser()?.inviteCode;

  if (inviteCode === undefined) {
    return (
      <ScrollScreen title="Invite friends">
        <SignInPrompt message="Sign in to get your invite code." />
      </ScrollScreen>
    );
  }

  async function copyCode(code: string) {
    await invites.copyInviteCode(code);
    toasts.showToast({ message: 'Invite code copied', tone: 'success' });
  }

  const footer = (
    <>
      <Button
        icon={ShareIcon}
        label="Share invite"
        onPress={() => invites.shareInvite(inviteCode)}
      />
      <Button
        icon={CopyIcon}
        label="Copy code"
        variant="secondary"
        onPress={() => copyCode(inviteCode)}
      />
    </>
  );
  return (
    <ScrollScreen title="Invite friends" footer={footer}>
      <EmptyState
        icon={GiftIcon}
        title="More drivers, better alerts"
        message="Every camera and hazard on the map comes from a driver like you."
      />
      <Surface color="grouped" style={styles.codeCard}>
        <AppText variant="secondary" color="textSecondary">
          Your invite code
        </AppText>
        <AppText
          selectable
          variant="display"
          maxFontSizeMultiplier={1.1}
          style={styles.code}
        >
          {inviteCode}
        </AppText>
      </Surface>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  codeCard: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.lg,
  },
  code: { letterSpacing: 3 },
});
