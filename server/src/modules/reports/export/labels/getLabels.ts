import type { Language } from '../../../../values/language.js';
import { en, type Labels } from './en.js';
import { es } from './es.js';
import { ptBR } from './ptBR.js';

export function getLabels(language: Language): Labels {
  return { en, 'pt-BR': ptBR, es }[language];
}
