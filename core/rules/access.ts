import type { User } from '../contract/users';

/** The signed-in user, reduced to the fields that access decisions read. */
export type Actor = Pick<User, 'id' | 'role' | 'stream' | 'campusId' | 'headOffice'>;

/** A null `campusId` stands for head office's own records. */
export function canManageCampus(actor: Actor, campusId: string | null): boolean {
  if (actor.role !== 'admin') {
    return false;
  }
  return actor.headOffice || (campusId !== null && actor.campusId === campusId);
}
