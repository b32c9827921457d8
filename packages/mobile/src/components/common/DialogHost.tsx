// Provides `useDialog` and draws its dialog.

import { useCallback, useState, type PropsWithChildren } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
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

  const showDialog = useCallback<ShowDialog>(
    request =>
      new Promise(resolve =>
        setPendingDialogs(dialogs => [...dialogs, { ...request, resolve }])
      ),
    []
  );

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
              <ScrollView contentContainerStyle={styles.content}>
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
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
