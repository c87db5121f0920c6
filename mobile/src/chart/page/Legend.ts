import { INDICATOR_PANE_HEIGHT, PRICE_PANE_HEIGHT, TIME_AXIS_HEIGHT } from '../layout';
import type { ChartCandle, ChartConfiguration } from '../protocol';
import { listCandleEntries, listStudyEntries, type LegendEntry } from './legendEntries';
import { STUDIES } from './studies';

const BACKDROP_ALPHA_SUFFIX = 'e6';

function createElement(className: string, children: (Node | string)[]): HTMLElement {
  const element = document.createElement('div');
  element.className = className;
  element.append(...children);
  return element;
}

/** The values of one candle, laid over the top of each pane. */
export class Legend {
  readonly element = createElement('legend', []);

  constructor(private readonly configuration: ChartConfiguration) {
    this.element.style.bottom = `${TIME_AXIS_HEIGHT}px`;
  }

  /** `isSelected` means that the crosshair is on `candle`, and adds its time and prices. */
  showCandle(candle: ChartCandle, isSelected: boolean): void {
    const { overlays, panes } = this.configuration;
    const overlayEntries = overlays.flatMap((name) => listStudyEntries(candle, STUDIES[name]));
    const priceRows = isSelected ? [overlayEntries, listCandleEntries(candle)] : [overlayEntries];
    this.element.replaceChildren(
      this.createPane(PRICE_PANE_HEIGHT, priceRows),
      ...panes.map((name) =>
        this.createPane(INDICATOR_PANE_HEIGHT, [listStudyEntries(candle, STUDIES[name])]),
      ),
    );
  }

  private createPane(height: number, rows: LegendEntry[][]): HTMLElement {
    const pane = createElement(
      'legend-pane',
      rows.map((entries) => this.createRow(entries)),
    );
    pane.style.flexGrow = String(height);
    return pane;
  }

  private createRow(entries: LegendEntry[]): HTMLElement {
    const { colors } = this.configuration;
    const children = entries.map(({ text, color }) => {
      const entry = createElement('legend-entry', [text]);
      entry.style.color = colors[color];
      entry.style.background = colors.background + BACKDROP_ALPHA_SUFFIX;
      return entry;
    });
    return createElement('legend-row', children);
  }
}
