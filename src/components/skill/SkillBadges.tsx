import { OperationBadge } from '@/components/shared/OperationBadge';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';

/** The signs of the operations in which a skill is used. */
export const SkillBadges = ({ skill }: { skill: SkillId }) =>
  SKILLS[skill].ops.map((op) => <OperationBadge key={op} op={op} size={24} />);
