import { useTranslation } from 'react-i18next';

import { buildInviteLink } from '@/domain/households/inviteLinks';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useSession';
import { createInvite, inviteOwners, listInvites, revokeInvite } from '@/http/generated/api';
import type { InviteCreate, InviteResponse } from '@/http/generated/api.schemas';
import { fetchAllItems } from '@/http/pagination';
import { showErrorToast } from '@/services/i18n';
import { buildInviteSheetHtml } from '@/services/inviteSheet';
import { showToast } from '@/stores/useToastStore';

import type { HouseholdChoice } from './householdChoices';
import type { MemberFilter } from './useMembers';

const MAX_USED_INVITE_COUNT = 3;

/** Returns every active invite, then the newest used ones. `invites` is ordered newest first. */
function selectVisibleInvites(invites: InviteResponse[]): InviteResponse[] {
  return [
    ...invites.filter(({ status }) => status === 'active'),
    ...invites.filter(({ status }) => status === 'used').slice(0, MAX_USED_INVITE_COUNT),
  ];
}

export function useInvites(filter: MemberFilter) {
  return useScreenQuery({
    queryKey: ['invites', 'all', filter],
    queryFn: () => fetchAllItems((page) => listInvites({ ...page, ...filter })),
    select: selectVisibleInvites,
  });
}

/** `houseId` is undefined for a staff invite. */
export function useCreateInvite(houseId: string | undefined) {
  const sendCreate = useIdempotentCreate();
  return useApiMutation({
    mutationFn: (fields: Pick<InviteCreate, 'role' | 'endDate'> & HouseholdChoice) =>
      sendCreate({
        target: { ...fields, houseId },
        send: (clientId) => createInvite({ ...fields, houseId, clientId }),
        isActive: ({ status }) => status === 'active',
      }),
    invalidates: ['invites', 'houses', 'home', 'audit'],
  });
}

export function useRevokeInvite(inviteId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => revokeInvite(inviteId),
    invalidates: ['invites', 'houses', 'home', 'audit'],
    successMessage: t('households.invites.revoked'),
  });
}

export function useShareInvite(invite: InviteResponse): () => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { townName } = useUser();
  const calendar = useCalendar();
  const text = t('households.invites.shareText', {
    destination: invite.houseNumber
      ? `${townName}, ${t('common.house', { number: invite.houseNumber })}`
      : townName,
    code: invite.code,
    date: calendar.formatDate(invite.expiresAt),
    link: buildInviteLink(invite.code),
  });
  return () => void sharing.shareText(text).catch(showErrorToast);
}

/** Invites the owners of all houses without one, and shares the codes as a PDF. */
export function useShareInviteSheet() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const calendar = useCalendar();
  return useApiMutation({
    mutationFn: async () => {
      const sheet = await inviteOwners();
      if (sheet.invites.length === 0) {
        showToast(t('households.inviteSheet.emptyTitle'), 'info');
      } else {
        await sharing.shareHtmlAsPdf(await buildInviteSheetHtml(sheet, t, calendar));
      }
    },
    invalidates: ['invites', 'houses', 'home', 'audit'],
  });
}
