import QRCode from 'qrcode';
import type { Band, Layout } from './bands.js';
import { pageMargin } from './theme.js';

/** A centred QR code, `size` points wide. */
export function createQrCodeBand({ document, contentWidth }: Layout, text: string, size: number): Band {
  const { modules } = QRCode.create(text);
  const cellSize = size / modules.size;
  const x = pageMargin + (contentWidth - size) / 2;

  function drawAt(y: number): void {
    for (let row = 0; row < modules.size; row++) {
      for (let column = 0; column < modules.size; column++) {
        if (modules.get(row, column))
          document.rect(x + column * cellSize, y + row * cellSize, cellSize, cellSize);
      }
    }
    document.fill('black');
  }

  return { height: size, drawAt };
}
