// A function marked 'worklet' also runs on the UI thread. It captures its dependencies when it is
// defined, so it can call only worklets that are declared above it.

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export type Rectangle = Point & Size;

/** Maps plan pixels to view points: `viewPoint = planPoint * scale + (x, y)`. */
export type Viewport = Readonly<Record<'x' | 'y' | 'scale', number>>;

export interface PlanLayout {
  readonly planSize: Size;
  readonly viewSize: Size;
  /** Points of the view that overlays cover. */
  readonly insets: { readonly top: number; readonly bottom: number };
}

const FIT_MARGIN = 12;
const REVEAL_MARGIN = 40;
const MIN_UNCOVERED_HEIGHT = 2 * REVEAL_MARGIN;
/** Shows a booth code that is 7 px high at 14 pt. */
const LEGIBLE_SCALE = 2;
/** The least ratio of the maximum scale to the fit scale, which applies to small images. */
const MIN_ZOOM_RANGE = 3;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function convertToViewPoint(planPoint: Point, { x, y, scale }: Viewport): Point {
  'worklet';
  return { x: planPoint.x * scale + x, y: planPoint.y * scale + y };
}

export function convertToPlanPoint(viewPoint: Point, { x, y, scale }: Viewport): Point {
  'worklet';
  return { x: (viewPoint.x - x) / scale, y: (viewPoint.y - y) / scale };
}

function alignPoints(planPoint: Point, viewPoint: Point, scale: number): Viewport {
  'worklet';
  return { x: viewPoint.x - planPoint.x * scale, y: viewPoint.y - planPoint.y * scale, scale };
}

function getUncoveredArea({ viewSize, insets }: PlanLayout): Rectangle {
  'worklet';
  const bottom = viewSize.height - insets.bottom;
  const height = Math.max(bottom - insets.top, MIN_UNCOVERED_HEIGHT);
  return { x: 0, y: bottom - height, width: viewSize.width, height };
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function getScaleRange(layout: PlanLayout): { minScale: number; maxScale: number } {
  'worklet';
  const { width, height } = getUncoveredArea(layout);
  const minScale = Math.min(
    (width - 2 * FIT_MARGIN) / layout.planSize.width,
    (height - 2 * FIT_MARGIN) / layout.planSize.height,
  );
  return { minScale, maxScale: Math.max(LEGIBLE_SCALE, minScale * MIN_ZOOM_RANGE) };
}

/** Keeps the plan under the centre of the uncovered area, which lets any corner reach the centre. */
function clampViewport(viewport: Viewport, layout: PlanLayout): Viewport {
  'worklet';
  const { minScale, maxScale } = getScaleRange(layout);
  const { width, height } = layout.planSize;
  const viewCenter = getCenter(getUncoveredArea(layout));
  const { x, y } = convertToPlanPoint(viewCenter, viewport);
  const planPoint = { x: clampNumber(x, 0, width), y: clampNumber(y, 0, height) };
  return alignPoints(planPoint, viewCenter, clampNumber(viewport.scale, minScale, maxScale));
}

function centerPoint(planPoint: Point, scale: number, layout: PlanLayout): Viewport {
  'worklet';
  return alignPoints(planPoint, getCenter(getUncoveredArea(layout)), scale);
}

export function getFitViewport(layout: PlanLayout): Viewport {
  'worklet';
  const planCenter = getCenter({ x: 0, y: 0, ...layout.planSize });
  return centerPoint(planCenter, getScaleRange(layout).minScale, layout);
}

export function panViewport(
  { x, y, scale }: Viewport,
  offset: Point,
  layout: PlanLayout,
): Viewport {
  'worklet';
  return clampViewport({ x: x + offset.x, y: y + offset.y, scale }, layout);
}

/** Multiplies the scale by `factor` and keeps the same plan point under `focalPoint`. */
export function zoomViewport(
  viewport: Viewport,
  focalPoint: Point,
  factor: number,
  layout: PlanLayout,
): Viewport {
  'worklet';
  const { minScale, maxScale } = getScaleRange(layout);
  const scale = clampNumber(viewport.scale * factor, minScale, maxScale);
  const planPoint = convertToPlanPoint(focalPoint, viewport);
  return clampViewport(alignPoints(planPoint, focalPoint, scale), layout);
}

/** Zooms in one step, or fits the plan when `viewport` is at the maximum scale. */
export function getDoubleTapViewport(
  viewport: Viewport,
  focalPoint: Point,
  layout: PlanLayout,
): Viewport {
  'worklet';
  return viewport.scale >= getScaleRange(layout).maxScale
    ? getFitViewport(layout)
    : zoomViewport(viewport, focalPoint, DOUBLE_TAP_ZOOM_FACTOR, layout);
}

/** Centres `planPoint` at a scale that shows its neighbours, and never zooms out. */
export function getFocusViewport(
  viewport: Viewport,
  planPoint: Point,
  layout: PlanLayout,
): Viewport {
  const scale = Math.max(viewport.scale, getScaleRange(layout).maxScale / 2);
  return centerPoint(planPoint, scale, layout);
}

export function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns the rectangle, in plan pixels, that the view shows with `overscan` points on each side. */
export function getVisibleRegion(viewport: Viewport, viewSize: Size, overscan: number): Rectangle {
  return {
    ...convertToPlanPoint({ x: -overscan, y: -overscan }, viewport),
    width: (viewSize.width + 2 * overscan) / viewport.scale,
    height: (viewSize.height + 2 * overscan) / viewport.scale,
  };
}

/** Pans by the least distance that brings `planPoint` into the uncovered area. */
function revealPoint(viewport: Viewport, planPoint: Point, layout: PlanLayout): Viewport {
  const area = getUncoveredArea(layout);
  const { x, y } = convertToViewPoint(planPoint, viewport);
  const viewPoint = {
    x: clampNumber(x, REVEAL_MARGIN, area.width - REVEAL_MARGIN),
    y: clampNumber(y, area.y + REVEAL_MARGIN, area.y + area.height - REVEAL_MARGIN),
  };
  return alignPoints(planPoint, viewPoint, viewport.scale);
}

/**
 * Returns the viewport after a change of layout or selection. A fitted plan stays fitted, a centred
 * `selectedPoint` stays centred, and any other `selectedPoint` moves clear of the insets.
 */
export function adaptViewport(
  viewport: Viewport,
  previousLayout: PlanLayout,
  layout: PlanLayout,
  selectedPoint: Point | undefined,
): Viewport {
  const clampedViewport = clampViewport(viewport, layout);
  if (!selectedPoint) {
    const previousFit = getFitViewport(previousLayout);
    const wasFitted =
      viewport.scale === previousFit.scale && calculateDistance(viewport, previousFit) < 1;
    return wasFitted ? getFitViewport(layout) : clampedViewport;
  }
  const previousCenter = getCenter(getUncoveredArea(previousLayout));
  const wasCentered =
    calculateDistance(convertToViewPoint(selectedPoint, viewport), previousCenter) < 1;
  return wasCentered
    ? centerPoint(selectedPoint, clampedViewport.scale, layout)
    : revealPoint(clampedViewport, selectedPoint, layout);
}
