import type { Language } from '../values/language.js';

export type Alignment = 'left' | 'center' | 'right';

export interface PdfSchool {
  name: string;
  legalName: string | null;
  taxId: string | null;
  address: string | null;
  phone: string | null;
  /** A PNG or JPEG. */
  logo: Buffer | null;
}

export interface PdfColumn {
  header: string;
  /** The column's share of the page width, relative to the other columns. Defaults to 1. */
  weight?: number;
  align?: Alignment;
}

export interface PdfTable {
  type: 'table';
  columns: PdfColumn[];
  rows: string[][];
  totalRow?: string[];
}

export interface PdfBarChart {
  type: 'barChart';
  /** One or two series. A legend is drawn when there are two. */
  seriesNames: string[];
  groups: { label: string; values: number[] }[];
  /** Follows each number on the axis, such as "%". */
  tickSuffix: string;
}

export interface PdfParagraph {
  type: 'paragraph';
  text: string;
  /** `display` is the main figure or name of a document; `note` is small print. */
  style?: 'body' | 'large' | 'display' | 'note';
  align?: Alignment;
}

export type PdfBlock =
  | PdfParagraph
  | PdfTable
  | PdfBarChart
  | { type: 'heading'; text: string }
  | { type: 'fields'; fields: { label: string; value: string }[] }
  | { type: 'signatures'; labels: string[] }
  | { type: 'qrCode'; text: string; size: number }
  | { type: 'spacer'; height: number };

/** A document as plain data. All text is already translated and formatted. */
export interface PdfDefinition {
  school: PdfSchool;
  language: Language;
  title: string;
  subtitle?: string;
  /** A certificate is in landscape, framed and centred, and has no footer. */
  isCertificate?: boolean;
  /** A poster is laid out like a certificate, in portrait. */
  isPoster?: boolean;
  /** Drawn at the foot of the last page, in the space between two signatures. */
  footerQrCode?: { text: string; caption: string };
  blocks: PdfBlock[];
}

export function hasFrame({ isCertificate = false, isPoster = false }: PdfDefinition): boolean {
  return isCertificate || isPoster;
}
