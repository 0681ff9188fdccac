import type { Language, Translations } from '../../values/language.js';
import type { ValueTag } from './mergeTags.js';

const titles: Translations<(studentName: string) => string> = {
  en: (name) => `Complete the contract for ${name}`,
  'pt-BR': (name) => `Concluir o contrato de ${name}`,
  es: (name) => `Completar el contrato de ${name}`,
};

const headings: Translations<{ missingFields: string; unknownTags: string }> = {
  en: { missingFields: 'Missing', unknownTags: 'Unknown tags in the template' },
  'pt-BR': { missingFields: 'Faltam', unknownTags: 'Campos desconhecidos no modelo' },
  es: { missingFields: 'Faltan', unknownTags: 'Campos desconocidos en la plantilla' },
};

/** The tags that can be blank for an enrolment. */
const fieldLabels = new Map<string, Translations<string>>(
  Object.entries({
    'student.docId': { en: "student's ID", 'pt-BR': 'documento do aluno', es: 'documento del alumno' },
    'student.birthDate': { en: 'birth date', 'pt-BR': 'data de nascimento', es: 'fecha de nacimiento' },
    'student.phone': { en: "student's phone", 'pt-BR': 'telefone do aluno', es: 'teléfono del alumno' },
    'student.email': { en: "student's email", 'pt-BR': 'e-mail do aluno', es: 'correo del alumno' },
    'student.address': { en: "student's address", 'pt-BR': 'endereço do aluno', es: 'dirección del alumno' },
    'student.guardianName': { en: 'guardian', 'pt-BR': 'responsável', es: 'tutor' },
    'payer.docId': { en: "payer's ID", 'pt-BR': 'documento do pagador', es: 'documento del pagador' },
    'payer.phone': { en: "payer's phone", 'pt-BR': 'telefone do pagador', es: 'teléfono del pagador' },
    'payer.email': { en: "payer's email", 'pt-BR': 'e-mail do pagador', es: 'correo del pagador' },
    'unit.legalName': { en: "school's legal name", 'pt-BR': 'razão social', es: 'razón social' },
    'unit.taxId': { en: "school's tax ID", 'pt-BR': 'CNPJ da escola', es: 'identificación fiscal' },
    'unit.address': { en: "school's address", 'pt-BR': 'endereço da escola', es: 'dirección de la escuela' },
    'unit.phone': { en: "school's phone", 'pt-BR': 'telefone da escola', es: 'teléfono de la escuela' },
    'class.room': { en: 'room', 'pt-BR': 'sala', es: 'aula' },
    'class.schedule': { en: 'class schedule', 'pt-BR': 'horário da turma', es: 'horario del grupo' },
    'enrolment.total': { en: 'tuition price', 'pt-BR': 'valor do curso', es: 'precio del curso' },
    'enrolment.installmentCount': { en: 'installment count', 'pt-BR': 'nº de parcelas', es: 'n.º de cuotas' },
    installments: { en: 'tuition invoice', 'pt-BR': 'fatura do curso', es: 'factura del curso' },
  } satisfies Partial<Record<ValueTag | 'installments', Translations<string>>>),
);

export interface Blockers {
  missingFields: string[];
  unknownTags: string[];
}

export function describeBlockedContract(
  studentName: string,
  { missingFields, unknownTags }: Blockers,
  language: Language,
): { title: string; note: string } {
  const labels = missingFields.map((tag) => `${fieldLabels.get(tag)?.[language] ?? tag} {{${tag}}}`);
  const tags = unknownTags.map((tag) => `{{${tag}}}`);
  const lines = [
    labels.length > 0 && `${headings[language].missingFields}: ${labels.join(', ')}`,
    tags.length > 0 && `${headings[language].unknownTags}: ${tags.join(', ')}`,
  ];
  return { title: titles[language](studentName), note: lines.filter(Boolean).join('\n') };
}
