import type { Step } from '@/services/coaching/steps';
import type { Walkthrough } from '@/services/coaching/walkthrough';
import type { Task } from '@/services/tasks/task';

export interface TaskQuestion {
  type: 'task';
  task: Task;
  followsSteps?: true;
  /** Asked next if the task is missed. */
  ifMissed?: readonly Question[];
}

/** One line of a task's working. It yields no attempt. */
export interface StepQuestion {
  type: 'step';
  task: Task;
  walkthrough: Walkthrough;
  step: Step;
}

/** What the learner types one number for. */
export type Question = TaskQuestion | StepQuestion;

export const alone = (task: Task): TaskQuestion => ({ type: 'task', task });

export const inSteps = (task: Task, walkthrough: Walkthrough): StepQuestion[] =>
  walkthrough.steps.map((step) => ({ type: 'step', task, walkthrough, step }));

export const answerTo = (question: Question) =>
  question.type === 'step' ? question.step.result : question.task.answer;

const completesTask = (question: Question) =>
  question.type === 'task' || question.step === question.walkthrough.steps.at(-1);

export const tasksIn = (questions: readonly Question[]) =>
  questions.filter(completesTask).map(({ task }) => task);
