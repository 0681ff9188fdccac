import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { Sheet } from '@/common/components/sheets/Sheet';
import { QueryView } from '@/common/feedback/QueryView';
import type { Tone } from '@/common/theme';
import { CopyableText } from './CopyableText';

type Template = Schemas['WhatsAppTemplate'];

const toneByStatus: Record<Template['status'], Tone> = {
  approved: 'success',
  pending: 'info',
  paused: 'warning',
  missing: 'warning',
  rejected: 'error',
  disabled: 'error',
  unknown: 'neutral',
};

function useTemplateTitle(): (template: Template) => string {
  const { t } = useTranslation('messaging');
  return ({ purpose, title }) => title ?? t(`templates.purposes.${purpose}`);
}

function TemplateSheet({ template, onClose }: { template: Template; onClose(): void }): ReactElement {
  const { t } = useTranslation('messaging');
  const getTitle = useTemplateTitle();
  const { name, languageCode, registrationText, status, isMarketing } = template;
  return (
    <Sheet title={getTitle(template)} subtitle={t(`templates.statuses.${status}.title`)} onClose={onClose}>
      <Notice tone={toneByStatus[status]} message={t(`templates.statuses.${status}.help`)} />
      {isMarketing && <Notice tone="warning" message={t('templates.marketingHelp')} />}
      <CopyableText
        title={t('templates.name')}
        hint={t('templates.nameHint', { languageCode })}
        text={name}
      />
      <CopyableText title={t('templates.text')} hint={t('templates.textHint')} text={registrationText} />
    </Sheet>
  );
}

function TemplateRows({ items, failureReason }: Schemas['WhatsAppTemplates']): ReactElement {
  const { t } = useTranslation('messaging');
  const getTitle = useTemplateTitle();
  const [openTemplate, setOpenTemplate] = useState<Template | null>(null);
  const unapprovedCount = items.filter(({ status }) => status !== 'approved').length;

  function renderSummary(): ReactElement {
    if (failureReason) return <Notice message={t(`templates.failures.${failureReason}`)} />;
    if (unapprovedCount === 0) return <Notice tone="success" message={t('templates.allApproved')} />;
    return <Notice tone="warning" message={t('templates.unapproved', { count: unapprovedCount })} />;
  }

  return (
    <>
      {renderSummary()}
      <RowGroup>
        {items.map((template) => {
          const { purpose, name, status, isMarketing } = template;
          const badge = <Badge label={t(`templates.statuses.${status}.title`)} tone={toneByStatus[status]} />;
          return (
            <ListRow
              key={`${purpose}:${name}`}
              title={getTitle(template)}
              subtitle={name}
              lineCount={2}
              footnote={isMarketing ? t('templates.marketing') : null}
              footnoteColor="warning"
              trailing={status === 'unknown' ? undefined : badge}
              onPress={() => setOpenTemplate(template)}
            />
          );
        })}
      </RowGroup>
      {openTemplate && <TemplateSheet template={openTemplate} onClose={() => setOpenTemplate(null)} />}
    </>
  );
}

/** Each template that the school must register with Meta, and whether it is approved. */
export function TemplateStatusList(): ReactElement {
  const { t } = useTranslation('messaging');
  return (
    <Section title={t('templates.title')}>
      <QueryView query={useApiQuery('/whatsapp-templates', {})} skeleton={[4]}>
        {(templates) => <TemplateRows {...templates} />}
      </QueryView>
    </Section>
  );
}
