import { PAD_ROWS } from './padGrid';

export interface PadLayout {
  isBesideTask: boolean;
  keyHeight: number;
  keyGap: number;
  marginBelow: number;
}

export interface PanelLayout {
  /** The task's font size. */
  size: number;
  /** The answer stands beside the task instead of under it. */
  isOneLine: boolean;
  noteHeight: number;
  /** The room that it has. */
  width: number;
  height: number;
}

export interface RoundLayout {
  /** There is no room to spare, not for larger text either. */
  isTight: boolean;
  pad: PadLayout;
  panel: PanelLayout;
}

/** In font sizes of the task. The widest task is 10998 − 999. */
export const TASK_EMS = { width: 6.4, height: 1.25 };
export const SLOT_EMS = { width: 4.75, height: 1.35 };

const KEY_HEIGHT = { least: 64, most: 80 };
const TASK_SIZE = { least: 23, roomy: 36, most: 64 };
const NOTE_HEIGHT = { least: 20, most: 44 };
const HEADER_HEIGHT = 52;
/** For a sprint's header at 200% text, and for the warning that saving failed. */
const SPARE_HEIGHT = 52;
const SIDE_MARGINS = 32;
const LINE_GAPS = 8;

export const LEAST_PANEL_HEIGHT = TASK_SIZE.least * SLOT_EMS.height + NOTE_HEIGHT.least;

const clamp = (value: number, { least, most }: { least: number; most: number }) =>
  Math.max(least, Math.min(most, Math.round(value)));

const heightOf = ({ keyHeight, keyGap, marginBelow }: PadLayout) =>
  PAD_ROWS.length * (keyHeight + keyGap) + marginBelow;

/** The answer stands under the task, unless that makes both small. */
export function panelIn(
  width: number,
  height: number,
  taskEms = TASK_EMS.width,
  noteHeight = clamp(height * 0.4 - 8, NOTE_HEIGHT)
): PanelLayout {
  const [across, down] = [width - SIDE_MARGINS, height - noteHeight];
  const stacked = Math.min(
    across / taskEms,
    (down - LINE_GAPS) / (TASK_EMS.height + SLOT_EMS.height)
  );
  const oneLine = Math.min(across / (taskEms + SLOT_EMS.width), down / SLOT_EMS.height);
  const isOneLine = stacked < Math.min(oneLine, TASK_SIZE.roomy);
  const size = Math.floor(Math.min(TASK_SIZE.most, isOneLine ? oneLine : stacked));
  return { size, isOneLine, noteHeight, width, height };
}

/**
 * Shares out the safe area. A short window first loses its spare room and the wide gaps between
 * keys, then the task gets smaller, and only then the keys.
 */
export function roundLayout({ width, height }: { width: number; height: number }): RoundLayout {
  const isBesideTask = height < 500 && width >= 560;
  const panelWith = (pad: PadLayout, spare: number) =>
    isBesideTask
      ? panelIn(width / 2, height - HEADER_HEIGHT - spare)
      : panelIn(width, height - HEADER_HEIGHT - spare - heightOf(pad));

  const roomy = {
    isBesideTask,
    keyHeight: clamp(height / 9.5, KEY_HEIGHT),
    keyGap: 8,
    marginBelow: 12,
  };
  const panel = panelWith(roomy, SPARE_HEIGHT);
  if (panel.size >= TASK_SIZE.roomy && heightOf(roomy) <= height) {
    return { isTight: false, pad: roomy, panel };
  }

  const tight = { isBesideTask, keyHeight: KEY_HEIGHT.least, keyGap: 4, marginBelow: 4 };
  const leastAbove = HEADER_HEIGHT + LEAST_PANEL_HEIGHT;
  const excess = Math.max(0, heightOf(tight) + (isBesideTask ? 0 : leastAbove) - height);
  const pad = { ...tight, keyHeight: tight.keyHeight - Math.ceil(excess / PAD_ROWS.length) };
  return { isTight: true, pad, panel: panelWith(pad, 0) };
}
