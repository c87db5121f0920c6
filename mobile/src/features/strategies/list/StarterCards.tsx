import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FinderQuota } from '@/api/generated/types.gen';
import { Card, Icon, IconBadge, Row, Sheet, Text, type IconComponent } from '@/components';
import { useFinderQuota } from '@/features/finder/queries';

import { ExampleList } from './ExampleList';

interface StarterCardProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function StarterCard({ icon, title, subtitle, onPress }: StarterCardProps) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconBadge icon={icon} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={16} />
      </Row>
    </Card>
  );
}

function describeQuota(quota: FinderQuota | undefined): string {
  if (!quota) return 'Search a coin’s history for rules';
  if (quota.limit === null) return 'Unlimited searches';
  return `${quota.remaining} of ${quota.limit} searches left this month`;
}

export function FinderCard() {
  const navigation = useNavigation();
  const { data: quota } = useFinderQuota();
  return (
    <StarterCard
      icon={ScanSearch}
      title="Find a strategy"
      subtitle={describeQuota(quota)}
      onPress={() => navigation.navigate('Finder')}
    />
  );
}

export function ExamplesCard() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <StarterCard
        icon={BookOpen}
        title="Start from an example"
        subtitle="Rules to learn from and change"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Examples" onClose={() => setIsOpen(false)}>
        <ExampleList
          onSelect={(template) => {
            setIsOpen(false);
            navigation.navigate('StrategyEditor', { template });
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
