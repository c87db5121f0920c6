import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Banner } from './Banner';
import { Button, type Action } from './Button';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A third choice, between confirming and cancelling. */
  alternative?: Action;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  alternative,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <ModalLayer
      label={title}
      onRequestClose={() => {
        if (!isLoading) onCancel();
      }}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {error ? <Banner tone="negative" message={error} /> : null}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            {alternative && <Button variant="secondary" disabled={isLoading} {...alternative} />}
            <Button
              label={cancelLabel}
              variant="secondary"
              disabled={isLoading}
              onPress={onCancel}
            />
          </View>
        </View>
      </ScrollView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: 20,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
