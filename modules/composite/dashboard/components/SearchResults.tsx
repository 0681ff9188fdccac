import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { NoMatchState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { useSession } from '@/common/session/useSession';
import { InvoiceStatusBadge, PayerAvatar } from '@/modules/finance';

interface Result {
  id: string;
  unitId: string;
  unitName: string;
  title: string;
  detail: string;
  leading: ReactElement;
  trailing?: ReactElement;
}

interface ResultSectionProps {
  entity: 'person' | 'class' | 'payer' | 'invoice' | 'lead';
  results: Result[];
}

function ResultSection({ entity, results }: ResultSectionProps): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const openRecord = useOpenRecord();
  const isNetwork = useSession().audience === 'network';
  if (results.length === 0) return null;
  return (
    <Section title={t(`search.sections.${entity}`)}>
      <RowGroup>
        {results.map(({ id, unitId, unitName, title, detail, leading, trailing }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={joinDetails(isNetwork && unitName, detail)}
            leading={leading}
            trailing={trailing}
            onPress={() => openRecord({ entity, entityId: id, unitId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface SearchResultsProps {
  results: Schemas['SearchResults'];
  onClear(): void;
}

export function SearchResults({ results, onClear }: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['people', 'leads', 'finance']);
  const { formatMoney } = useFormatter();
  if (Object.values(results).every((records) => records.length === 0))
    return <NoMatchState onClear={onClear} />;

  const people = results.people.map((person) => ({
    ...person,
    title: person.fullName,
    detail: joinDetails(t(`kind.${person.kind}`), person.isArchived && t('status.archived')),
    leading: <Avatar name={person.fullName} />,
  }));
  const classes = results.classes.map((schoolClass) => ({
    ...schoolClass,
    title: schoolClass.name,
    detail: schoolClass.teacherName,
    leading: <IconTile icon="calendar-outline" />,
  }));
  const payers = results.payers.map((payer) => ({
    ...payer,
    title: payer.name,
    detail: t(`finance:payerKind.${payer.kind}`),
    leading: <PayerAvatar kind={payer.kind} name={payer.name} />,
  }));
  const invoices = results.invoices.map((invoice) => ({
    ...invoice,
    title: invoice.studentName,
    detail: joinDetails(`#${invoice.number}`, formatMoney(invoice.total, { currency: invoice.currency })),
    leading: <IconTile icon="receipt-outline" tone="success" />,
    trailing: <InvoiceStatusBadge invoice={invoice} />,
  }));
  const leads = results.leads.map((lead) => ({
    ...lead,
    title: lead.name,
    detail: t(`leads:stages.${lead.stage}`),
    leading: <IconTile icon="chatbubbles-outline" tone="info" />,
  }));

  return (
    <>
      <ResultSection entity="person" results={people} />
      <ResultSection entity="class" results={classes} />
      <ResultSection entity="payer" results={payers} />
      <ResultSection entity="invoice" results={invoices} />
      <ResultSection entity="lead" results={leads} />
    </>
  );
}
