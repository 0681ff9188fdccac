import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { FamilyGuardianRow } from './FamilyGuardianRow';
import { RelatedStudentRow } from './RelatedStudentRow';

interface FamilySectionProps {
  student: Schemas['Person'];
  overview: Schemas['StudentOverview'];
}

export function FamilySection({
  student,
  overview: { guardians, siblings },
}: FamilySectionProps): ReactElement {
  const { t } = useTranslation('people');
  const menu = useDisclosure();
  const openGuardianForm = (): void => router.push(`/people/${student.id}/add-guardian`);
  const actions: SheetAction[] = [
    { label: t('family.addGuardian'), icon: 'person-add-outline', onPress: openGuardianForm },
    {
      label: t('family.addSibling'),
      description: t('family.addSiblingHint'),
      icon: 'people-outline',
      onPress: () => router.push({ pathname: '/people/new', params: { siblingId: student.id } }),
    },
  ];

  return (
    <Section
      title={t('family.title')}
      action={{ label: t('family.add'), accessibilityLabel: t('family.addMember'), onPress: menu.open }}
    >
      <RowGroup>
        {guardians.length === 0 && (
          <ListRow
            title={t('family.addGuardian')}
            subtitle={t('family.noGuardian')}
            lineCount={2}
            leading={<IconTile icon="person-add-outline" />}
            onPress={openGuardianForm}
          />
        )}
        {guardians.map((guardian) => (
          <FamilyGuardianRow key={guardian.id} student={student} guardian={guardian} guardians={guardians} />
        ))}
        {siblings.map((sibling) => (
          <RelatedStudentRow key={sibling.id} student={sibling} relation={t('family.sibling')} />
        ))}
      </RowGroup>
      {menu.isOpen && (
        <ActionSheet
          title={t('family.addMember')}
          subtitle={student.fullName}
          actions={actions}
          onClose={menu.close}
        />
      )}
    </Section>
  );
}
