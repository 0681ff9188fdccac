import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/Badge';
import { Card, RowGroup } from '@/common/components/Card';
import { Icon } from '@/common/components/Icon';
import { IconTile } from '@/common/components/IconTile';
import { Row } from '@/common/components/Layout';
import { ListRow } from '@/common/components/ListRow';
import { Notice } from '@/common/components/Notice';
import { Section } from '@/common/components/Section';
import { Text } from '@/common/components/Text';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useCopyTag } from '../hooks/useCopyTag';
import { formatTag } from '../mergeTags';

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
        <Card>
          {knownTags.length === 0 ? (
            <Text variant="detail" color="secondaryText">
              {t('template.noTags')}
            </Text>
          ) : (
            <Row gap="sm" wraps>
              {knownTags.map((tag) => (
                <Badge key={tag} label={tag} tone="primary" />
              ))}
            </Row>
          )}
        </Card>
      </Section>
    </>
  );
}
