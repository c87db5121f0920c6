import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header, IconButton, Screen, Text } from '@/components';
import { spacing } from '@/theme';

import type { PaywallHeadline } from './planLimits';

interface PaywallLayoutProps extends PropsWithChildren {
  headline?: PaywallHeadline;
  footer?: ReactNode;
}

export function PaywallLayout({ headline, footer, children }: PaywallLayoutProps) {
  const navigation = useNavigation();
  const closeButton = <IconButton icon={X} label="Close" onPress={navigation.goBack} />;
  return (
    <Screen header={<Header title="Plans" trailing={closeButton} />} footer={footer}>
      {headline && (
        <View style={styles.headline}>
          <Text role="heading" variant="title">
            {headline.title}
          </Text>
          <Text color="textSecondary">{headline.message}</Text>
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ headline: { gap: 6, paddingVertical: spacing.sm } });
