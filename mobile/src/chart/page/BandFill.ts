import type {
  IPrimitivePaneRenderer,
  IPrimitivePaneView,
  ISeriesPrimitive,
  SeriesAttachedParameter,
  UTCTimestamp,
} from 'lightweight-charts';

export interface BandPoint {
  time: UTCTimestamp;
  upper: number;
  lower: number;
}

const FILL_OPACITY = 0.08;

/** Shades the area between two lines, which the library has no series type for. */
export class BandFill implements ISeriesPrimitive {
  points: readonly BandPoint[] = [];
  private attachment?: SeriesAttachedParameter;
  private readonly views: IPrimitivePaneView[];

  constructor(private readonly color: string) {
    const renderer: IPrimitivePaneRenderer = {
      draw: (target) => target.useMediaCoordinateSpace(({ context }) => this.drawBand(context)),
    };
    this.views = [{ zOrder: () => 'bottom', renderer: () => renderer }];
  }

  attached(attachment: SeriesAttachedParameter): void {
    this.attachment = attachment;
  }

  paneViews(): IPrimitivePaneView[] {
    return this.views;
  }

  private drawBand(context: CanvasRenderingContext2D): void {
    if (!this.attachment) return;
    const { chart, series } = this.attachment;
    const range = chart.timeScale().getVisibleRange();
    if (!range) return;
    const points = this.points.filter(
      ({ time }) => time >= Number(range.from) && time <= Number(range.to),
    );

    function drawLineTo(time: UTCTimestamp, price: number): void {
      const x = chart.timeScale().timeToCoordinate(time);
      const y = series.priceToCoordinate(price);
      if (x !== null && y !== null) context.lineTo(x, y);
    }

    context.beginPath();
    for (const point of points) drawLineTo(point.time, point.upper);
    for (const point of points.reverse()) drawLineTo(point.time, point.lower);
    context.globalAlpha = FILL_OPACITY;
    context.fillStyle = this.color;
    context.fill();
  }
}
