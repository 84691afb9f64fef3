import { create as createQrCode } from 'qrcode';
import type { Badge } from './buildBadgeGroups';

// Lengths are PDF points, relative to the badge's top left corner. A badge is 95 × 65 mm.

export const BADGE_SIZE = { width: 270, height: 184 };
export const FONTS = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  monospace: 'Courier-Bold',
};

const COLORS = { primary: '#3538CD', text: '#101828', secondary: '#475467', border: '#98A2B3' };
const PADDING = 12;
const CONTENT_WIDTH = BADGE_SIZE.width - 2 * PADDING;
const HEADER_HEIGHT = 50;
/** Includes the quiet zone. */
const QR_SIZE = 112;
const QR_QUIET_ZONE_MODULES = 4;
const QR_LEFT = BADGE_SIZE.width - QR_SIZE - 2;
const QR_TOP = HEADER_HEIGHT + 2;
const DETAILS_WIDTH = QR_LEFT - PADDING;
const MIN_FONT_SIZE = 6;

type TextBox = { x: number; y: number; width: number; height: number };
type TextStyle = {
  size: number;
  color: keyof typeof COLORS;
  font?: keyof typeof FONTS;
  align?: 'center';
};

export type BadgeHeading = { eventTitle: string; dateAndSite: string };

/** Shrinks the font until `text` fits `box`; at the minimum size it ends in an ellipsis. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  { x, y, width, height }: TextBox,
  { size, color, font = 'regular', align }: TextStyle,
): void {
  document.font(FONTS[font]).fillColor(COLORS[color]);
  for (let fontSize = size; fontSize >= MIN_FONT_SIZE; fontSize--) {
    // The unwrapped width settles most sizes without the much slower line breaking.
    const minLineCount = Math.ceil(document.fontSize(fontSize).widthOfString(text) / width);
    if (minLineCount * document.currentLineHeight(true) > height) continue;
    if (minLineCount === 1 || document.heightOfString(text, { width }) <= height) break;
  }
  document.text(text, x, y, { width, height, align, ellipsis: true });
}

/** Draws vector modules as one path, so that the code is sharp and seamless at any resolution. */
function drawQrCode(document: PDFKit.PDFDocument, text: string): void {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: 'Q' }).modules;
  document
    .save()
    .translate(QR_LEFT, QR_TOP)
    .scale(QR_SIZE / (size + 2 * QR_QUIET_ZONE_MODULES))
    .translate(QR_QUIET_ZONE_MODULES, QR_QUIET_ZONE_MODULES);
  for (let rowIndex = 0; rowIndex < size; rowIndex++) {
    const bits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    for (const run of bits.matchAll(/1+/g)) document.rect(run.index, rowIndex, run[0].length, 1);
  }
  document.fill('black').restore();
}

export function drawBadge(document: PDFKit.PDFDocument, heading: BadgeHeading, badge: Badge): void {
  document
    .rect(0, 0, BADGE_SIZE.width, BADGE_SIZE.height)
    .moveTo(PADDING, HEADER_HEIGHT)
    .lineTo(PADDING + CONTENT_WIDTH, HEADER_HEIGHT)
    .lineWidth(0.5)
    .stroke(COLORS.border);

  const header = { x: PADDING, width: CONTENT_WIDTH };
  drawText(
    document,
    heading.eventTitle,
    { ...header, y: 10, height: 20 },
    { size: 11, color: 'primary', font: 'bold' },
  );
  drawText(
    document,
    heading.dateAndSite,
    { ...header, y: document.y + 1, height: 18 },
    { size: 9, color: 'secondary' },
  );

  const details = { x: PADDING, width: DETAILS_WIDTH };
  drawText(
    document,
    badge.name,
    { ...details, y: HEADER_HEIGHT + 8, height: 40 },
    { size: 16, color: 'text', font: 'bold' },
  );
  const height = 36 / badge.duties.length;
  for (const { role, shiftsAndRoom } of badge.duties) {
    drawText(
      document,
      role,
      { ...details, y: document.y + 5, height },
      { size: 11, color: 'primary', font: 'bold' },
    );
    drawText(
      document,
      shiftsAndRoom,
      { ...details, y: document.y, height },
      { size: 9, color: 'text' },
    );
  }

  drawQrCode(document, badge.code);
  const codeBox = { x: QR_LEFT, y: QR_TOP + QR_SIZE, width: QR_SIZE, height: 16 };
  drawText(document, badge.code, codeBox, {
    size: 12,
    color: 'text',
    font: 'monospace',
    align: 'center',
  });
}
