import { LEAST_PANEL_HEIGHT, panelIn, TASK_EMS, type PanelLayout } from './roundLayout';

export interface StepLayout {
  /** The font size of a finished step. */
  size: number;
  rowHeight: number;
  /** The rows above the step being asked: the task, its method, and the finished steps. */
  rows: number;
  panel: PanelLayout;
}

const NOTE_PADDING = 4;
const ROOMY_HEIGHT = 320;
const CHARACTER_EMS = TASK_EMS.width / '10998 − 999'.length;

/** Keeps room for all of a working from its first step, so that nothing shifts as it fills. */
export function stepLayout(
  { width, height }: PanelLayout,
  stepTexts: readonly string[]
): StepLayout {
  const [size, rowHeight] = height < ROOMY_HEIGHT ? [16, 22] : [22, 34];
  const fitting = Math.max(
    0,
    Math.floor((height - LEAST_PANEL_HEIGHT - 2 * NOTE_PADDING) / rowHeight)
  );
  const rows = Math.min(stepTexts.length + 1, fitting);
  const ems = Math.max(TASK_EMS.width, ...stepTexts.map((text) => text.length * CHARACTER_EMS));
  const panel = panelIn(width, height - rows * rowHeight, ems, rowHeight + NOTE_PADDING);
  return { size, rowHeight, rows, panel };
}
