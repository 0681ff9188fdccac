import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryFallback } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { ClassRow } from '@/modules/classes';
import { DiscountChips, TermsSheet, type Terms } from '@/modules/enrolments';
import { MaterialsField } from '@/modules/inventory';
import type { FamilyForm, LearnerValues } from '../validation/familyForm';
import { ClassSuggestions } from './ClassSuggestions';

interface LearnerClassSectionProps {
  form: FamilyForm;
  path: `learners.${number}`;
}

interface ChosenClassProps extends LearnerClassSectionProps {
  learner: LearnerValues;
  schoolClass: Schemas['ClassSummary'];
}

/** Starts with the class's books that are in stock and that the learner does not hold. */
function BooksField({
  form: { control, setValue },
  path,
  learner,
  schoolClass,
}: ChosenClassProps): ReactElement {
  const { t } = useTranslation('enrolments');
  const scope = { classId: schoolClass.id, studentId: learner.recordId ?? undefined };
  const isUnset = learner.materials === null;
  const stock = useApiQuery('/materials/issuable', { query: scope }, { enabled: isUnset });
  const books = stock.data?.items;

  useEffect(() => {
    if (!isUnset || !books) return;
    const classBooks = books.filter(({ isClassBook, isAlreadyHeld }) => isClassBook && !isAlreadyHeld);
    setValue(`${path}.materials`, classBooks);
  }, [isUnset, books, path, setValue]);

  if (isUnset) return <QueryFallback query={stock} skeleton={[1]} />;
  return (
    <MaterialsField
      {...scope}
      control={control}
      name={`${path}.materials`}
      label={t('fields.materials')}
      hidesCharge
    />
  );
}

function ChosenClass(props: ChosenClassProps): ReactElement {
  const { form, path, learner, schoolClass } = props;
  const { t } = useTranslation(['familyEnrolments', 'enrolments']);
  const { formatDate, formatNumber } = useFormatter();
  const termsSheet = useDisclosure();
  const { terms, joinsWaitingList } = learner;
  const setTerms = (value: Terms): void => form.setValue(`${path}.terms`, value);
  const startDate = terms.startDate > schoolClass.startDate ? terms.startDate : schoolClass.startDate;

  return (
    <>
      <RowGroup>
        <ClassRow
          schoolClass={schoolClass}
          trailing={
            <Text variant="label" color="primary">
              {t('classes.change')}
            </Text>
          }
          onPress={() => form.setValue(`${path}.schoolClass`, null)}
        />
        {schoolClass.freeSeatCount === 0 && (
          <CheckRow
            title={t('classes.wait')}
            subtitle={t('classes.waitHint')}
            isChecked={joinsWaitingList}
            onToggle={() => form.setValue(`${path}.joinsWaitingList`, !joinsWaitingList)}
          />
        )}
        {!joinsWaitingList && (
          <ListRow
            title={t('classes.terms')}
            subtitle={joinDetails(
              t('enrolments:starts', { date: formatDate(startDate, 'short') }),
              terms.discountPct !== null &&
                t('enrolments:discountOf', { percent: formatNumber(terms.discountPct) }),
            )}
            leading={<IconTile icon="pricetags-outline" />}
            onPress={termsSheet.open}
          />
        )}
      </RowGroup>
      {!joinsWaitingList && (
        <>
          <BooksField {...props} />
          <DiscountChips
            discountId={terms.discountId}
            onChange={(discountId) => setTerms({ ...terms, discountId, discountPct: null })}
          />
        </>
      )}
      {termsSheet.isOpen && (
        <TermsSheet
          title={t('classes.terms')}
          subtitle={joinDetails(learner.fullName, schoolClass.name)}
          classId={schoolClass.id}
          terms={terms}
          onChange={setTerms}
          onClose={termsSheet.close}
        />
      )}
    </>
  );
}

export function LearnerClassSection({ form, path }: LearnerClassSectionProps): ReactElement {
  const learner = useWatch({ control: form.control, name: path });

  function selectClass(schoolClass: Schemas['ClassSummary']): void {
    // A seat may be held for an existing student, so only a new learner waits by default.
    form.setValue(`${path}.joinsWaitingList`, schoolClass.freeSeatCount === 0 && !learner.recordId);
    form.setValue(`${path}.materials`, null);
    form.setValue(`${path}.schoolClass`, schoolClass);
  }

  return (
    <Section title={learner.fullName}>
      {learner.schoolClass ? (
        <ChosenClass form={form} path={path} learner={learner} schoolClass={learner.schoolClass} />
      ) : (
        <ClassSuggestions
          learner={learner}
          onChangeLevel={(level) => form.setValue(`${path}.level`, level)}
          onSelect={selectClass}
        />
      )}
    </Section>
  );
}
