import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';

import { IconButton, Row, showToast, Text } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

export function ChatLinkCodeBox({ code, hint }: { code: string; hint: string }) {
  const styles = useStyles();

  async function copyCode() {
    const isCopied = await Clipboard.setStringAsync(code);
    if (isCopied) showToast('Code copied', 'positive');
    else showToast("Couldn't copy. Select the code and copy it yourself.", 'negative');
  }

  return (
    <View style={styles.container}>
      <Row justify="space-between" style={styles.box}>
        <Text selectable variant="dataLarge" style={styles.code}>
          {code}
        </Text>
        <IconButton
          icon={Copy}
          label="Copy code"
          variant="plain"
          color="selection"
          onPress={copyCode}
        />
      </Row>
      <Text variant="caption" color="textTertiary">
        {hint}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm, paddingBottom: spacing.md },
  box: {
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  code: { letterSpacing: 3 },
}));
