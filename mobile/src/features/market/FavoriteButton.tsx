import Star from 'lucide-react-native/icons/star';

import { IconButton, playHaptic } from '@/components';

import { useFavorites, useSetFavorite } from './favorites';
import { getBaseAsset } from './symbols';

export function FavoriteButton({ symbol }: { symbol: string }) {
  const isFavorite = useFavorites().data?.includes(symbol) ?? false;
  const setFavorite = useSetFavorite();
  const base = getBaseAsset(symbol);
  return (
    <IconButton
      icon={Star}
      label={isFavorite ? `Remove ${base} from favorites` : `Add ${base} to favorites`}
      isSelected={isFavorite}
      onPress={() => {
        playHaptic('selection');
        setFavorite({ symbol, isFavorite: !isFavorite });
      }}
    />
  );
}
