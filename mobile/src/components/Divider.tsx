import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Row } from './Row';
import { Text } from './Text';

export function Divider({ label }: { label?: string }) {
  const styles = useStyles();
  if (!label) return <View style={styles.line} />;
  return (
    <Row>
      <View style={styles.labeledLine} />
      <Text variant="label">{label}</Text>
      <View style={styles.labeledLine} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.divider },
  labeledLine: { flex: 1, height: 1, backgroundColor: colors.outline },
}));
