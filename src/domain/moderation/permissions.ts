import type { Role, UserResponse } from '@/http/generated/api.schemas';

export interface Author {
  authorId: string;
  authorName: string;
  authorRole: Role;
}

function isHouseholdRole(role: Role): boolean {
  return role === 'owner' || role === 'resident';
}

export function canReportAuthor(user: UserResponse, author: Author): boolean {
  return isHouseholdRole(user.role) && user.id !== author.authorId;
}

export function canBlockAuthor(user: UserResponse, author: Author): boolean {
  return canReportAuthor(user, author) && isHouseholdRole(author.authorRole);
}
