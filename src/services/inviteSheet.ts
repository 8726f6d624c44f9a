import type { TFunction } from 'i18next';
import { toString as renderQrCode } from 'qrcode';

import { PALETTES } from '@/constants/theme';
import { buildInviteLink } from '@/domain/households/inviteLinks';
import type { InviteSheetResponse, OwnerInviteResponse } from '@/http/generated/api.schemas';
import type { TownCalendar } from '@/utils/dates';
import { formatInviteCode } from '@/utils/inviteCodes';

const SLIPS_PER_PAGE = 8;
const PAGES_PER_BATCH = 20;
// The longest addresses that fit on one line, and on two lines in the medium size.
const MAX_SHORT_ADDRESS_LENGTH = 16;
const MAX_MEDIUM_ADDRESS_LENGTH = 45;
// A fixed mask skips scoring all eight masks, which is most of the encoding time.
const QR_OPTIONS = { type: 'svg', margin: 0, maskPattern: 2 } as const;

const { foreground, muted, accent } = PALETTES.light;
const STYLES = `
  @page { size: A4; margin: 10mm; }
  * { box-sizing: border-box; margin: 0; }
  body { font: 9pt/1.3 -apple-system, Roboto, Arial, sans-serif; color: ${foreground}; }
  section { display: flex; flex-wrap: wrap; }
  section + section { break-before: page; }
  article { display: flex; flex-direction: column; justify-content: space-between; width: 50%;
    height: 64mm; padding: 5mm; border: 0.2mm dashed ${muted}; overflow-wrap: anywhere; }
  h1 { font-size: 17pt; line-height: 1.15; }
  h1.medium { font-size: 12pt; }
  h1.long { font-size: 9pt; }
  svg { flex: none; width: 23mm; height: 23mm; margin-right: 5mm; }
  .town { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; font-weight: 600;
    color: ${accent}; }
  .invite { display: flex; align-items: center; }
  .code { font: 700 18pt/1.3 Menlo, monospace; white-space: nowrap; }
  .note { color: ${muted}; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function getTitleClass({ length }: string): string {
  if (length <= MAX_SHORT_ADDRESS_LENGTH) {
    return '';
  }
  return length <= MAX_MEDIUM_ADDRESS_LENGTH ? 'medium' : 'long';
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns an A4 document with one slip for each invite of `sheet`. */
export async function buildInviteSheetHtml(
  sheet: InviteSheetResponse,
  t: TFunction,
  calendar: TownCalendar,
): Promise<string> {
  const townName = escapeHtml(sheet.townName);
  const codeLabel = escapeHtml(t('households.inviteSheet.slip.code'));
  const instructions = escapeHtml(t('households.inviteSheet.slip.instructions'));

  async function buildSlip({ houseNumber, code, expiresAt }: OwnerInviteResponse): Promise<string> {
    const title = t('common.house', { number: houseNumber });
    const titleClass = getTitleClass(houseNumber);
    const expiry = t('households.invites.validUntil', { date: calendar.formatDate(expiresAt) });
    return `<article>
      <header><p class="town">${townName}</p><h1 class="${titleClass}">${escapeHtml(title)}</h1></header>
      <div class="invite">${await renderQrCode(buildInviteLink(code), QR_OPTIONS)}<div>
        <p class="note">${codeLabel}</p>
        <p class="code">${escapeHtml(formatInviteCode(code))}</p>
        <p class="note">${escapeHtml(expiry)}</p>
      </div></div>
      <p>${instructions}</p>
    </article>`;
  }

  const pages: string[] = [];
  for (let index = 0; index < sheet.invites.length; index += SLIPS_PER_PAGE) {
    const invites = sheet.invites.slice(index, index + SLIPS_PER_PAGE);
    const slips = await Promise.all(invites.map(buildSlip));
    pages.push(`<section>${slips.join('')}</section>`);
    if (pages.length % PAGES_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
  }
  const head = `<meta charset="utf-8"><title>${townName}</title><style>${STYLES}</style>`;
  return `<!DOCTYPE html><html><head>${head}</head><body>${pages.join('')}</body></html>`;
}
