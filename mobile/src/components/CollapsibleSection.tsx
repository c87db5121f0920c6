import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CollapsibleSectionProps extends PropsWithChildren {
  title: string;
  /** Shown beside the title while the section is closed. */
  summary?: string;
  /** Makes the section controlled, together with `onToggle`. */
  isOpen?: boolean;
  onToggle?: (isOpen: boolean) => void;
}

export function CollapsibleSection({
  title,
  summary,
  isOpen,
  onToggle,
  children,
}: CollapsibleSectionProps) {
  const [isLocallyOpen, setIsLocallyOpen] = useState(false);
  const isExpanded = isOpen ?? isLocallyOpen;
  return (
    <Card style={styles.section}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => {
          setIsLocallyOpen(!isExpanded);
          onToggle?.(!isExpanded);
        }}
        style={styles.header}
      >
        <Text variant="label">{title}</Text>
        <Text variant="dataSmall" color="textSecondary" align="right" style={styles.summary}>
          {isExpanded ? null : summary}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textTertiary" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 0, paddingVertical: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1 },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
});
