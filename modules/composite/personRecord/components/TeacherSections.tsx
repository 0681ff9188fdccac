import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Section } from '@/common/components/layout/Section';
import { TeacherSchedule } from '@/modules/classes';
import { TeacherPackages } from '@/modules/hourPackages';
import { TeacherPayRow } from '@/modules/teacherPay';
import { PersonProfile } from './PersonProfile';

export function TeacherSections({ teacher }: { teacher: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('people');
  return (
    <>
      <TeacherSchedule teacher={teacher} />
      <TeacherPackages teacherId={teacher.id} />
      <TeacherPayRow teacherId={teacher.id} />
      <Section title={t('sections.profile')}>
        <PersonProfile person={teacher} />
      </Section>
    </>
  );
}
