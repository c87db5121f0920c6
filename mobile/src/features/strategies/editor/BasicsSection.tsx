import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, SegmentedControl, SelectField, TextField } from '@/components';
import { CoinPickerSheet } from '@/features/market/CoinPickerSheet';
import { getBaseAsset } from '@/features/market/symbols';
import { DIRECTION_OPTIONS } from '@/features/rules';

import { getVisibleError, type EditorState } from './useStrategyForm';

export function BasicsSection({ editor: { form, values } }: { editor: EditorState }) {
  const [isPickingCoin, setIsPickingCoin] = useState(false);
  return (
    <>
      <form.Field name="name">
        {(field) => (
          <TextField
            label="Name"
            placeholder="What you'll see in alerts"
            enterKeyHint="done"
            value={field.state.value}
            error={getVisibleError(field)}
            onChangeText={field.handleChange}
            onBlur={field.handleBlur}
          />
        )}
      </form.Field>
      <Row wrap>
        <View style={styles.column}>
          <SelectField
            label="Coin"
            isLabelHidden
            value={getBaseAsset(values.symbol)}
            onPress={() => setIsPickingCoin(true)}
          />
        </View>
        <View style={styles.column}>
          <SegmentedControl
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={values.direction}
            onChange={(direction) => form.setFieldValue('direction', direction)}
          />
        </View>
      </Row>
      <CoinPickerSheet
        isOpen={isPickingCoin}
        value={values.symbol}
        onSelect={(symbol) => form.setFieldValue('symbol', symbol)}
        onClose={() => setIsPickingCoin(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexBasis: 136 } });
