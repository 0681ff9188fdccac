import type { Context, UnitContext } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { formatDate, formatSchedule } from '../../values/dates.js';
import { languageSchema, type Language } from '../../values/language.js';
import { renderPage } from '../branding/index.js';
import { findListedClasses, type ListedClass } from './queries.js';
import { getConsentWording } from './requestService.js';
import { MAX_FIELD_LENGTH, type FormValues } from './schemas.js';
import { getLearnerValues, isBlankLearner, type FormErrors } from './validateForm.js';

const languageNames: Record<Language, string> = { en: 'English', 'pt-BR': 'Português', es: 'Español' };

interface FormState {
  values: FormValues;
  errors?: FormErrors;
  failure?: 'invalid' | 'rateLimited';
}

interface ClassView extends Pick<ListedClass, 'id' | 'name' | 'level'> {
  schedule: string;
  start: string | false;
  seats: string;
}

interface FieldView {
  id: string;
  value: string;
  error: string | false;
}

const statusByFailure = { invalid: 400, rateLimited: 429 };

function describeClass({ today }: UnitContext, schoolClass: ListedClass, language: Language): ClassView {
  const t = getTranslator(language, 'enrolmentPage');
  const { id, name, level, slots, startDate, freeSeatCount } = schoolClass;
  return {
    id,
    name,
    level,
    schedule: formatSchedule(slots, language),
    start: startDate > today && t('startsOn', { date: formatDate(startDate, language) }),
    seats: t('seats', { count: freeSeatCount }),
  };
}

export async function renderForm(
  context: UnitContext,
  language: Language,
  { values, errors = {}, failure }: FormState,
): Promise<FileResponse> {
  const t = getTranslator(language, 'enrolmentPage');
  const text = t('form', { name: context.unit.name, returnObjects: true });
  const classes = (await findListedClasses(context)).map((row) => describeClass(context, row, language));
  const createField = (id: string, value: string | null | undefined): FieldView => {
    const errorKey = errors[id];
    return { id, value: value ?? '', error: errorKey ? t(`errors.${errorKey}`) : false };
  };
  const learners = getLearnerValues(values).map((learner, index) => ({
    index,
    isOptional: index > 0,
    isOpen: !isBlankLearner(learner),
    nameField: createField(`learnerName${index}`, learner.name),
    ageField: createField(`learnerAge${index}`, learner.age),
    options: classes.map((option) => ({ ...option, isSelected: option.id === learner.classId })),
  }));
  return renderPage(context, {
    template: 'enrolment',
    language,
    title: text.title,
    unitId: context.unit.id,
    status: failure && statusByFailure[failure],
    view: {
      text,
      classes,
      learners,
      maxLength: MAX_FIELD_LENGTH,
      failure: failure && t(`errors.${failure}`),
      nameField: createField('name', values.name),
      phoneField: createField('phone', values.phone),
      consentField: createField('consent', values.consent),
      consentWording: getConsentWording(context, language),
      languages: languageSchema.options.map((code) => ({
        code,
        name: languageNames[code],
        isCurrent: code === language,
      })),
    },
  });
}

export function renderConfirmation(context: UnitContext, language: Language): Promise<FileResponse> {
  const { id: unitId, name } = context.unit;
  const text = getTranslator(language, 'enrolmentPage')('sent', { name, returnObjects: true });
  return renderPage(context, { template: 'notice', language, title: text.title, unitId, view: { text } });
}

/** It is the same for a page that is off and for an unknown unit. */
export function renderUnavailablePage(context: Context, language: Language): Promise<FileResponse> {
  const text = getTranslator(language, 'enrolmentPage')('unavailable', { returnObjects: true });
  return renderPage(context, {
    template: 'notice',
    language,
    title: text.title,
    status: 404,
    view: { text },
  });
}
