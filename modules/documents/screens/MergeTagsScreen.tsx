import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useCopyTag } from '../hooks/useCopyTag';
import { formatTag, getGroupLabel, getTagLabel, groupByTag, SECTION_TAG } from '../mergeTags';

function TagRow({ tag, description }: { tag: string; description: string }): ReactElement {
  const copyTag = useCopyTag();
  return (
    <ListRow
      title={formatTag(tag)}
      titleColor="primary"
      subtitle={description}
      lineCount={2}
      trailing={<Icon name="copy-outline" />}
      onPress={() => copyTag(tag)}
    />
  );
}

function TagGroup({ group, tags }: { group: string; tags: Schemas['MergeTag'][] }): ReactElement {
  const { t } = useTranslation('documents');
  const isTable = group === SECTION_TAG;
  return (
    <Section title={getGroupLabel(group)}>
      {group === 'payer' && (
        <Text variant="detail" color="secondaryText">
          {t('tags.payerHint')}
        </Text>
      )}
      <RowGroup>
        {isTable && <TagRow tag={`#${SECTION_TAG}`} description={t('tags.sectionStart')} />}
        {tags.map(({ tag, example }) => (
          <TagRow key={tag} tag={tag} description={joinDetails(getTagLabel(tag), example)} />
        ))}
        {isTable && <TagRow tag={`/${SECTION_TAG}`} description={t('tags.sectionEnd')} />}
      </RowGroup>
    </Section>
  );
}

export function MergeTagsScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const tagsQuery = useApiQuery('/templates/tags', {});
  return (
    <ScrollScreen title={t('tags.title')}>
      <QueryView query={tagsQuery} skeleton={[8]}>
        {({ items }) => (
          <>
            <Notice message={t('tags.hint')} />
            {groupByTag(items).map(([group, tags]) => (
              <TagGroup key={group} group={group} tags={tags} />
            ))}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
