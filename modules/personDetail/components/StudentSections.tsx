import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Row } from '@/common/components/Layout';
import { TabStrip } from '@/common/components/TabStrip';
import { studentActions, studentStats, studentTabs, type StudentTab } from '../studentSections';
import { PersonProfile } from './PersonProfile';

const tabNames = [...Object.keys(studentTabs), 'profile'] as StudentTab[];

/** The `tab` parameter of the route selects the section. */
export function StudentSections({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('people');
  const { tab = tabNames[0] ?? 'profile' } = useLocalSearchParams<{ tab?: StudentTab }>();
  const TabContent = studentTabs[tab];

  return (
    <>
      <Row gap="sm" align="stretch" wraps>
        {studentStats.map((Stat, index) => (
          <Stat key={index} student={student} />
        ))}
      </Row>
      {!student.archivedAt && (
        <Row gap="sm" align="stretch" wraps>
          {studentActions.map((Action, index) => (
            <Action key={index} student={student} />
          ))}
        </Row>
      )}
      <TabStrip
        options={tabNames.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={tab}
        onChange={(selectedTab) => router.setParams({ tab: selectedTab })}
      />
      {TabContent ? <TabContent student={student} /> : <PersonProfile person={student} />}
    </>
  );
}
