/** Works a task out from its text, as a learner does. */
export function solve(text: string): number {
  const [a, b] = text.match(/\d+/g).map(Number);
  if (text.includes('²')) return a * a;
  if (text.includes('%')) return (a * b) / 100;
  return { '+': a + b, '−': a - b, '×': a * b, '÷': a / b }[/[+−×÷]/.exec(text)[0]];
}

/** A wrong answer of the same length, which is what gets a task marked wrong. */
export const wrongFor = (answer: number) => (answer % 10 === 9 ? answer - 1 : answer + 1);
