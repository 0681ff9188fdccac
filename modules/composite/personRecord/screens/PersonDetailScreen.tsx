import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { PersonHeaderActions } from '../components/PersonHeaderActions';
import { PersonHeading } from '../components/PersonHeading';
import { StudentActions } from '../components/StudentActions';
import { StudentSections } from '../components/StudentSections';
import { TeacherSections } from '../components/TeacherSections';

export function PersonDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const personQuery = useApiQuery('/people/{id}', { path: { id } });

  return (
    <ScrollScreen
      isReadOnlyOffline
      actions={hasContent(personQuery) && <PersonHeaderActions person={personQuery.data} />}
      footer={
        hasContent(personQuery) &&
        personQuery.data.kind === 'student' &&
        !personQuery.data.archivedAt && <StudentActions student={personQuery.data} />
      }
    >
      <QueryView query={personQuery} skeleton={['heading', 'tiles', 4]}>
        {(person) => (
          <>
            <PersonHeading person={person} />
            {person.kind === 'student' ? (
              <StudentSections student={person} />
            ) : (
              <TeacherSections teacher={person} />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
