import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type Action } from './Button';
import type { IconComponent } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={64} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 48,
  },
  action: { minWidth: 176, maxWidth: '100%' },
  message: { maxWidth: 320, marginBottom: spacing.sm },
});
