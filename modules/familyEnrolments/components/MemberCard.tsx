import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/common/components/content/Avatar';
import { Button } from '@/common/components/controls/Button';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { FieldRow } from '@/common/forms/FieldRow';
import { TextField } from '@/common/forms/TextField';
import type { MemberPath } from '../getMemberPath';
import type { FamilyControl } from '../validation/familyForm';

interface MemberCardProps {
  control: FamilyControl;
  path: MemberPath;
  nameLabel: string;
  /** Shown for an existing record. */
  description: string;
  autoFocus?: boolean;
  onRemove(): void;
  /** The other fields of a new record. */
  children: ReactNode;
}

/** The fields of a new family member, or the row of one who has a record. */
export function MemberCard(props: MemberCardProps): ReactElement {
  const { control, path, nameLabel, description, autoFocus, onRemove, children } = props;
  const { t } = useTranslation();
  const [recordId, fullName] = useWatch({ control, name: [`${path}.recordId`, `${path}.fullName`] });
  const removal = { label: t('remove'), ignoresDoubleTap: true, onPress: onRemove };

  if (recordId) {
    return (
      <RowGroup>
        <ListRow
          title={fullName}
          subtitle={description}
          lineCount={2}
          leading={<Avatar name={fullName} />}
          action={<Button variant="text" size="small" {...removal} />}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <TextField
        control={control}
        name={`${path}.fullName`}
        label={nameLabel}
        labelAction={removal}
        kind="name"
        autoFocus={autoFocus}
      />
      {children}
    </Card>
  );
}

type ContactFieldsProps = PropsWithChildren<Pick<MemberCardProps, 'control' | 'path'>>;

/** The details of whoever the school contacts. `children` is a field beside the document id. */
export function ContactFields({ control, path, children }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation('people');
  const docIdField = (
    <TextField control={control} name={`${path}.docId`} label={t('fields.docId')} kind="code" />
  );
  return (
    <>
      <TextField control={control} name={`${path}.phone`} label={t('fields.phone')} kind="phone" />
      <TextField control={control} name={`${path}.email`} label={t('fields.email')} kind="email" />
      {children ? (
        <FieldRow>
          {docIdField}
          {children}
        </FieldRow>
      ) : (
        docIdField
      )}
    </>
  );
}
