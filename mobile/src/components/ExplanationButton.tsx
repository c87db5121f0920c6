import Info from 'lucide-react-native/icons/info';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme';

import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

const ICON_SIZE = 14;

export function ExplanationButton({ title, children }: PropsWithChildren<{ title: string }>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.inline}>
      <IconButton
        icon={Info}
        label={`About ${title}`}
        variant="plain"
        color="textTertiary"
        size={ICON_SIZE}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {typeof children === 'string' ? (
          <Text variant="bodyLarge" color="textSecondary">
            {children}
          </Text>
        ) : (
          children
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target keeps its full size while the layout reserves only the icon's.
  inline: { margin: -(MIN_TOUCH_SIZE - ICON_SIZE) / 2, zIndex: 1 },
});
