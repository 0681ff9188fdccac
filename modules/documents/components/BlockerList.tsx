import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { getFormHref, isEnrolmentTag, type ContractBlockers } from '../contractBlockers';
import { formatTag, getGroupLabel, getTagGroup, getTagLabel } from '../mergeTags';

interface BlockerListProps {
  blockers: ContractBlockers;
  student: Schemas['Person'];
  templateId: string;
  onOpen(href: string): void;
}

/** Each row opens the form that removes the blocker. Without an enrolment, its fields share one row. */
export function BlockerList({ blockers, student, templateId, onOpen }: BlockerListProps): ReactElement {
  const { t } = useTranslation('documents');
  const unenrolledTags = blockers.enrolmentId ? [] : blockers.missingFields.filter(isEnrolmentTag);
  const [firstUnenrolledTag] = unenrolledTags;
  return (
    <>
      {blockers.missingFields
        .filter((tag) => !unenrolledTags.includes(tag))
        .map((tag) => (
          <ListRow
            key={tag}
            title={getTagLabel(tag)}
            subtitle={joinDetails(getGroupLabel(getTagGroup(tag)), formatTag(tag))}
            lineCount={2}
            leading={<IconTile icon="create-outline" tone="warning" />}
            onPress={() => onOpen(getFormHref(tag, student, blockers))}
          />
        ))}
      {firstUnenrolledTag !== undefined && (
        <ListRow
          title={t('contract.enrolFirst')}
          subtitle={unenrolledTags.map(formatTag).join(' ')}
          lineCount={unenrolledTags.length + 1}
          leading={<IconTile icon="school-outline" tone="warning" />}
          onPress={() => onOpen(getFormHref(firstUnenrolledTag, student, blockers))}
        />
      )}
      {blockers.unknownTags.map((tag) => (
        <ListRow
          key={tag}
          title={formatTag(tag)}
          subtitle={t('contract.unknownTag')}
          lineCount={2}
          leading={<IconTile icon="help-outline" tone="error" />}
          onPress={() => onOpen(`/templates/${templateId}`)}
        />
      ))}
    </>
  );
}
