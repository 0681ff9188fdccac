import type { CatalogueItem } from '../../src/modules/orders/catalogue/catalogueSchemas.js';
import { createCatalogueItem } from '../../src/modules/orders/catalogue/catalogueService.js';
import type { DemoNetwork } from './demoNetwork.js';
import { random } from './random.js';

export interface DemoBook extends CatalogueItem {
  /** The classes that use the book. */
  classNames: string[];
}

const bookProfiles = [
  { title: 'Horizons A1', unitPrice: 84, classNames: ['English Basics A1'] },
  { title: 'Horizons B1', unitPrice: 90, classNames: ['English B1'] },
  { title: 'Horizons B1 Online', unitPrice: 42, classNames: ['English B1'], path: 'horizons-b1' },
  { title: 'Horizons B2', unitPrice: 96, classNames: ['English Morning B2', 'Conversation B2'] },
  { title: 'Teen Voices A2', unitPrice: 78, classNames: ['Teens A2'] },
  { title: 'Teen Voices A2 Online', unitPrice: 36, classNames: ['Teens A2'], path: 'teen-voices-a2' },
  { title: 'Little Explorers 1', unitPrice: 66, classNames: ['Kids A1'] },
  { title: 'Little Explorers 1 Online', unitPrice: 30, classNames: ['Kids A1'], path: 'little-explorers-1' },
  { title: 'Caminos A2', unitPrice: 84, classNames: ['Spanish A2'] },
  { title: 'En Route A1', unitPrice: 102, classNames: ['French A1'] },
  { title: 'Boardroom English', unitPrice: 114, classNames: ['Business English C1'] },
  { title: 'Exam Trainer', unitPrice: 108, classNames: ['IELTS Prep C1'] },
];

export async function seedCatalogue({ franchisorContext }: DemoNetwork): Promise<DemoBook[]> {
  const { currency } = franchisorContext.unit;
  const books: DemoBook[] = [];
  for (const { title, unitPrice, classNames, path } of bookProfiles) {
    const item = await createCatalogueItem(franchisorContext, {
      title,
      format: path ? 'digital' : 'physical',
      isbn: random.commerce.isbn(13),
      textbookUrl: path && `https://example.com/${path}`,
      prices: [{ currency, unitPrice: String(unitPrice), studentPrice: String((unitPrice * 5) / 3) }],
    });
    books.push({ ...item, classNames });
  }
  return books;
}
