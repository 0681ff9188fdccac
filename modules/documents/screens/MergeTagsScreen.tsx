import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiQuery } from '@/common/api/useApiQuery';
import { RowGroup } from '@/common/components/Card';
import { Icon } from '@/common/components/Icon';
import { ListRow } from '@/common/components/ListRow';
import { Notice } from '@/common/components/Notice';
import { ScrollScreen } from '@/common/components/Screen';
import { Section } from '@/common/components/Section';
import { Text } from '@/common/components/Text';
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
