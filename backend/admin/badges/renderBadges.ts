import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import type { ExamEvent } from '../../../domain/documents';
import { formatSiteTime } from '../../../domain/siteTime';
import type { ProgressHandler } from '../progress';
import type { BadgeGroup } from './buildBadgeGroups';
import { BADGE_SIZE, drawBadge, drawText, FONTS } from './drawBadge';

const COLUMN_COUNT = 2;
const ROW_COUNT = 4;
const CAPTION_HEIGHT = 18;

type Page = BadgeGroup & { caption: string };

/** Each site starts a new page, so that the printed sheets can be sent to the sites uncut. */
function paginateGroups(groups: readonly BadgeGroup[]): Page[] {
  return groups.flatMap(({ siteName, badges }) =>
    chunk(badges, COLUMN_COUNT * ROW_COUNT).map((pageBadges, index, { length }) => ({
      siteName,
      badges: pageBadges,
      caption: `${siteName} · Folha ${index + 1} de ${length}`,
    })),
  );
}

function drawPage(document: PDFKit.PDFDocument, event: ExamEvent, page: Page): void {
  document.addPage();
  const gridWidth = COLUMN_COUNT * BADGE_SIZE.width;
  const left = (document.page.width - gridWidth) / 2;
  const top = (document.page.height - ROW_COUNT * BADGE_SIZE.height) / 2;
  const captionBox = { x: left, y: top - CAPTION_HEIGHT, width: gridWidth, height: CAPTION_HEIGHT };
  drawText(document, page.caption, captionBox, { size: 9, color: 'secondary' });

  const date = formatSiteTime(event.date, 0, 'dd/MM/yyyy');
  const heading = { eventTitle: event.title, dateAndSite: `${date} · ${page.siteName}` };
  page.badges.forEach((badge, index) => {
    const x = left + (index % COLUMN_COUNT) * BADGE_SIZE.width;
    const y = top + Math.floor(index / COLUMN_COUNT) * BADGE_SIZE.height;
    drawBadge(document.save().translate(x, y), heading, badge);
    document.restore();
  });
}

/** Streams A4 sheets of badges to `destination`, and returns the page count. */
export async function renderBadges(
  event: ExamEvent,
  groups: readonly BadgeGroup[],
  destination: Writable,
  onProgress?: ProgressHandler,
): Promise<number> {
  const pages = paginateGroups(groups);
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    font: FONTS.regular,
    lang: 'pt-BR',
    info: { Title: `Crachás: ${event.title}` },
  });

  const drawPages = async () => {
    for (const [index, page] of pages.entries()) {
      if (destination.destroyed) return;
      drawPage(document, event, page);
      onProgress?.(index + 1, pages.length);
      // PDFKit draws synchronously; yielding lets finished pages drain to the destination.
      await setImmediate();
    }
    document.end();
  };
  await Promise.all([pipeline(document, destination), drawPages()]);
  return pages.length;
}
