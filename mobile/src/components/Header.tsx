import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumn, COMPACT_MAX_FONT_SCALE, createThemedStyles, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface HeaderProps {
  title: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, leading, trailing }: HeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.content}>
        {leading}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {trailing}
      </Row>
    </View>
  );
}

export function StackHeader(props: Omit<HeaderProps, 'leading'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const backButton = (
    <View style={styles.backButton}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="plain"
        color="textPrimary"
        size={24}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
  return <Header leading={backButton} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.panel,
  },
  content: { ...centeredColumn, minHeight: 54, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
}));
