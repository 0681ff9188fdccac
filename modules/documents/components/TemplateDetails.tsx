import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon, type IconName } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useCopyTag } from '../hooks/useCopyTag';
import { formatTag, getGroupLabel, getTagLabel, groupByTag, SECTION_TAG } from '../mergeTags';

function UnknownTags({ unknownTags }: Pick<Schemas['Template'], 'unknownTags'>): ReactElement {
  const { t } = useTranslation('documents');
  const copyTag = useCopyTag();
  return (
    <Section title={t('template.unknownCount', { count: unknownTags.length })}>
      <Notice tone="warning" message={t('template.unknownHint')} />
      <RowGroup>
        {unknownTags.map(({ tag, nearestTag }) => (
          <ListRow
            key={tag}
            title={formatTag(tag)}
            titleColor="error"
            subtitle={
              nearestTag
                ? t('template.nearestTag', { tag: formatTag(nearestTag) })
                : t('template.noNearestTag')
            }
            lineCount={2}
            trailing={nearestTag ? <Icon name="copy-outline" /> : undefined}
            onPress={() => (nearestTag ? copyTag(nearestTag) : router.push('/templates/tags'))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const iconByGroup: Record<string, IconName> = {
  student: 'person-outline',
  payer: 'wallet-outline',
  unit: 'business-outline',
  class: 'school-outline',
  enrolment: 'clipboard-outline',
  installments: 'grid-outline',
};

function KnownTags({ tags }: { tags: string[] }): ReactElement {
  const { t } = useTranslation('documents');
  const groups = groupByTag(tags.filter((tag) => tag !== SECTION_TAG).map((tag) => ({ tag })));
  if (groups.length === 0) return <Notice message={t('template.noTags')} />;
  return (
    <RowGroup>
      {groups.map(([group, items]) => (
        <ListRow
          key={group}
          title={getGroupLabel(group)}
          subtitle={joinDetails(...items.map(({ tag }) => getTagLabel(tag)))}
          lineCount={4}
          leading={<IconTile icon={iconByGroup[group] ?? 'calendar-outline'} tone="neutral" />}
        />
      ))}
    </RowGroup>
  );
}

export function TemplateDetails({ template }: { template: Schemas['Template'] }): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDateTime } = useFormatter();
  const { unknownTags } = template;
  const knownTags = template.tags.filter((tag) => !unknownTags.some((unknown) => unknown.tag === tag));
  return (
    <>
      {template.archivedAt && (
        <Notice tone="warning" icon="archive-outline" message={t('template.archivedHint')} />
      )}
      {template.isDefault && <Notice tone="success" message={t('template.defaultHint')} />}
      {template.published && (
        <Notice
          icon="business-outline"
          message={t(template.canEdit ? 'template.publishedHint' : 'template.readOnlyHint')}
        />
      )}
      <RowGroup>
        <ListRow
          title={template.fileName}
          subtitle={joinDetails(t(`formats.${template.format}`), formatDateTime(template.updatedAt))}
          lineCount={2}
          leading={<IconTile icon="document-text-outline" />}
        />
      </RowGroup>
      {unknownTags.length > 0 && <UnknownTags unknownTags={unknownTags} />}
      <Section
        title={t('template.tagsFound')}
        action={{ label: t('tags.all'), onPress: () => router.push('/templates/tags') }}
      >
        <KnownTags tags={knownTags} />
      </Section>
    </>
  );
}
