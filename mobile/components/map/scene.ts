import type { GeoPoint } from '@nearpaw/domain';

export interface MapArea {
  centre: GeoPoint;
  radiusKm: number;
}

export interface DrawnPin {
  key: string;
  /** The id that a press reports. */
  selects: string;
  point: GeoPoint;
  text: string;
  /** Set when the pin stands for several: `+2`, or `2/3` while one of them is selected. */
  badge?: string;
  label: string;
  selected: boolean;
}

/**
 * What every platform's surface draws. On Android it crosses into a web view, so it holds only
 * JSON values and top-level functions.
 */
export interface MapScene {
  /** Fitted into view whenever it changes. */
  frame: MapArea;
  circle: MapArea;
  /** What marks the circle's centre. A handle can be dragged. */
  centreMark?: 'dot' | 'handle';
  pins: DrawnPin[];
  interactive: boolean;
  tileUrl: string | null;
  onScale: (kmPerPixel: number) => void;
  onPinPress?: (id: string) => void;
  /** A tap on the ground, or the end of a drag of the handle. */
  onPoint?: (point: GeoPoint) => void;
}
