export const QUOTE_ASSET = 'USDT';

export function getBaseAsset(symbol: string): string {
  return symbol.endsWith(QUOTE_ASSET) ? symbol.slice(0, -QUOTE_ASSET.length) : symbol;
}

export function formatPair(symbol: string): string {
  return `${getBaseAsset(symbol)}/${QUOTE_ASSET}`;
}
