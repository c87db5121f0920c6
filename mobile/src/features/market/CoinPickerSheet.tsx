import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';

import type { CoinSummary } from '@/api/generated/types.gen';
import {
  EmptyState,
  ErrorState,
  Icon,
  playHaptic,
  Row,
  SearchField,
  Sheet,
  SkeletonList,
  Text,
  Touchable,
} from '@/components';
import { formatPercent } from '@/formatting';
import { createThemedStyles, radii, spacing } from '@/theme';

import { COIN_NAMES } from './coinNames';
import { useFavorites } from './favorites';
import { useLivePrice } from './livePrices';
import { PriceColumn } from './PriceColumn';
import { useCoins } from './queries';
import { searchCoins } from './searchCoins';
import { formatPair } from './symbols';

interface CoinPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (symbol: string) => void;
  value?: string | null;
}

export function CoinPickerSheet({ isOpen, onClose, onSelect, value }: CoinPickerSheetProps) {
  function selectCoin(symbol: string): void {
    playHaptic('selection');
    onClose();
    onSelect(symbol);
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose a coin" scroll={false}>
      <CoinSearch value={value} onSelect={selectCoin} />
    </Sheet>
  );
}

function CoinSearch({ value, onSelect }: Pick<CoinPickerSheetProps, 'value' | 'onSelect'>) {
  const [text, setText] = useState('');
  const { data: coins, error, refetch } = useCoins();
  const favorites = new Set(useFavorites().data);

  if (!coins && error) {
    return <ErrorState title="Couldn't load the coins" error={error} onRetry={refetch} />;
  }
  if (!coins?.length) return <SkeletonList rowCount={6} label="Loading coins" />;

  const favoritesFirst = [...coins].sort(
    (first, second) => Number(favorites.has(second.symbol)) - Number(favorites.has(first.symbol)),
  );
  return (
    <>
      <SearchField label="Search coins" value={text} onChangeText={setText} />
      <BottomSheetFlatList<CoinSummary>
        data={searchCoins(favoritesFirst, text, (coin) => coin)}
        keyExtractor={(coin: CoinSummary) => coin.symbol}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        renderItem={({ item: coin }: { item: CoinSummary }) => (
          <CoinOption
            coin={coin}
            isFavorite={favorites.has(coin.symbol)}
            isSelected={coin.symbol === value}
            onPress={() => onSelect(coin.symbol)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No coins match"
            message="Search by ticker, such as BTC or ETH/USDT."
          />
        }
      />
    </>
  );
}

interface CoinOptionProps {
  coin: CoinSummary;
  isFavorite: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function CoinOption({ coin, isFavorite, isSelected, onPress }: CoinOptionProps) {
  const styles = useStyles();
  const price = useLivePrice(coin);
  const detail = coin.historyReady
    ? [`#${coin.rank}`, COIN_NAMES[coin.base]].filter(Boolean).join(' · ')
    : `History loading, ${formatPercent(100 * coin.backfillProgress, 0)}`;
  return (
    <Touchable
      role="radio"
      aria-label={formatPair(coin.symbol)}
      accessibilityHint={detail}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.name}>
        <Row>
          <Text variant="dataStrong">{coin.base}</Text>
          {isFavorite && <Icon icon={Star} size={12} color="selection" filled />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      <PriceColumn price={price} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.selectionBackground },
  name: { flex: 1, gap: 2 },
}));
