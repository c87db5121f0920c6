import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, useIsOnline } from '@/api';
import { Banner, Button, Card, Row, Text } from '@/components';
import { isTopPlan } from '@/features/paywall/planLimits';
import { formatDate } from '@/formatting';
import { PLAN_NAMES, useAccount, usePlan } from '@/session';

export function PlanCard() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const plan = usePlan();
  const { data: account, error, refetch } = useAccount();
  const canUpgrade = !isTopPlan(plan);
  return (
    <Card>
      <Row gap="md">
        <View style={styles.summary}>
          <Text variant="subheading">{PLAN_NAMES[plan]} plan</Text>
          {account && (
            <Text variant="caption" color="textTertiary" numberOfLines={1} ellipsizeMode="middle">
              {account.email}
            </Text>
          )}
          {account?.planExpiresAt && (
            <Text variant="caption" color="textTertiary">
              Paid until {formatDate(account.planExpiresAt)}
            </Text>
          )}
        </View>
        <Button
          size="small"
          variant={canUpgrade ? 'primary' : 'secondary'}
          label={canUpgrade ? 'Upgrade' : 'View plan'}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Row>
      {error && !account && isOnline && (
        <Banner
          tone="negative"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: 2 } });
