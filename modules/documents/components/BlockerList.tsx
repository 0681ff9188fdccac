import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { usePermissions } from '@/common/session/usePermissions';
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
  const { hasPermission } = usePermissions();
  const unenrolledTags = blockers.enrolmentId ? [] : blockers.missingFields.filter(isEnrolmentTag);
  const [firstUnenrolledTag] = unenrolledTags;
  const canFill = (tag: string): boolean => getTagGroup(tag) !== 'unit' || hasPermission('settings.manage');
  const canEditTemplate = hasPermission('templates.manage');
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
            footnote={canFill(tag) ? undefined : t('contract.askAdmin')}
            onPress={canFill(tag) ? () => onOpen(getFormHref(tag, student, blockers)) : undefined}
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
          footnote={canEditTemplate ? undefined : t('contract.askAdmin')}
          onPress={canEditTemplate ? () => onOpen(`/templates/${templateId}`) : undefined}
        />
      ))}
    </>
  );
}
