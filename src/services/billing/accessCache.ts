import type { Entitlement } from '@/services/records/records';
import { grantsAccess, type Access, type ListedAccess } from './billingService';

export interface CacheHost {
  read(): Entitlement;
  write(entitlement: Entitlement): void;
}

/**
 * Writes the store's answers into the cached Entitlement, however late they come. Of two answers,
 * the one whose question was asked last holds.
 */
export function createAccessCache(
  { read, write }: CacheHost,
  onAnswer: (answer: ListedAccess) => void
) {
  let asked = 0;
  let newestAnswered = 0;

  function keep(turn: number, answer: ListedAccess, isListed: boolean) {
    if (turn < newestAnswered) return;
    newestAnswered = turn;
    const checkedAt = new Date().toISOString();
    onAnswer(answer);
    write({
      status: answer.status,
      expiresAt: answer.expiresAt,
      checkedAt,
      unlistedSince: answer.unlistedSince,
      boughtAt: isListed ? undefined : checkedAt,
      orderedTrial: grantsAccess(answer) ? undefined : read().orderedTrial,
    });
  }

  return {
    /** Rejects, and leaves the cache as it is, if the answer is unknown. */
    async ask(question: () => Promise<ListedAccess>) {
      const turn = ++asked;
      keep(turn, await question(), true);
    },
    /** A purchase outdates every question that is still open. */
    keepPurchase: (access: Access) => keep(++asked, access, false),
    keepOrder: (orderedTrial: Entitlement['orderedTrial']) => write({ ...read(), orderedTrial }),
  };
}
