export * from './CandlestickChart';
export { getChartHeight } from './layout';
export * from './protocol';
