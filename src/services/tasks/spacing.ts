import { familyKey, type Problem } from './task';

/** Whether a problem put in at `place` would stand beside its family or make three answers alike. */
function clashes(order: readonly Problem[], problem: Problem, place: number): boolean {
  const family = familyKey(problem);
  const isKin = (other?: Problem) => other !== undefined && familyKey(other) === family;
  const isAlike = (at: number) => order[at]?.answer === problem.answer;
  return (
    isKin(order[place - 1]) ||
    isKin(order[place]) ||
    (isAlike(place - 1) && (isAlike(place - 2) || isAlike(place))) ||
    (isAlike(place) && isAlike(place + 1))
  );
}

/**
 * The same problems, moved as little as it takes for no family to come twice in a row and no answer
 * three times running. `asked` came just before them. One that fits nowhere goes last.
 */
export function spaced<T extends Problem>(problems: readonly T[], asked: readonly T[] = []): T[] {
  const order = [...asked];
  function insert(problem: T): boolean {
    let place = order.length;
    while (place >= asked.length && clashes(order, problem, place)) place--;
    if (place < asked.length) return false;
    order.splice(place, 0, problem);
    return true;
  }

  let waiting: T[] = [];
  for (const problem of problems) waiting = [problem, ...waiting].filter((one) => !insert(one));
  return [...order.slice(asked.length), ...waiting];
}
