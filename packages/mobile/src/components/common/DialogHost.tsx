// Provides `useDialog` and draws its dialog.

import { useCallback, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  DialogContext,
  type DialogRequest,
  type ShowDialog,
} from '../../context/DialogContext';
import { radii, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Surface } from './Surface';

interface PendingDialog extends DialogRequest {
  resolve: (actionId: string | null) => void;
}

export function DialogHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [pendingDialogs, setPendingDialogs] = useState<PendingDialog[]>([]);
  const dialog = pendingDialogs.at(0);
  const pendingTitlesRef = useRef(new Set<string>());

  const showDialog = useCallback<ShowDialog>(async request => {
    // A double tap requests the same dialog twice.
    if (pendingTitlesRef.current.has(request.title)) return null;
    pendingTitlesRef.current.add(request.title);
    Keyboard.dismiss();
    const actionId = await new Promise<string | null>(resolve =>
      setPendingDialogs(dialogs => [...dialogs, { ...request, resolve }])
    );
    pendingTitlesRef.current.delete(request.title);
    return actionId;
  }, []);

  function closeDialog(actionId: string | null) {
    setPendingDialogs(dialogs => dialogs.filter(other => other !== dialog));
    dialog?.resolve(actionId);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Modal
          aria-label={dialog.title}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={() => closeDialog(null)}
        >
          <Surface
            color="scrim"
            style={[
              styles.scrim,
              {
                paddingTop: insets.top + spacing.lg,
                paddingBottom: insets.bottom + spacing.lg,
              },
            ]}
          >
            <Surface color="floating" isRaised style={styles.card}>
              <ScrollView
                alwaysBounceVertical={false}
                style={styles.scrollView}
                contentContainerStyle={styles.content}
              >
                <AppText role="heading" variant="header">
                  {dialog.title}
                </AppText>
                {dialog.message !== undefined && (
                  <AppText color="textSecondary">{dialog.message}</AppText>
                )}
                <View style={styles.actions}>
                  {dialog.actions.map(({ id, label, variant }) => (
                    <Button
                      key={id}
                      label={label}
                      variant={variant}
                      onPress={() => closeDialog(id)}
                    />
                  ))}
                  <Button
                    label={dialog.dismissLabel ?? 'Cancel'}
                    variant={dialog.actions.length > 0 ? 'plain' : 'primary'}
                    onPress={() => closeDialog(null)}
                  />
                </View>
              </ScrollView>
            </Surface>
          </Surface>
        </Modal>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: { width: '100%', maxWidth: 350, flexShrink: 1, borderRadius: radii.xl },
  // With a ScrollView's default flexGrow, Yoga stretches the card to full height.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
