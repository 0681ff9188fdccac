import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { describeInstallments, type PaymentChoice } from '@/modules/enrolments';
import { isPositiveAmount } from '@/modules/finance';

type FamilyPreview = Schemas['FamilyEnrolmentPreview'];

function EditButton({ name, onPress }: { name: string; onPress(): void }): ReactElement {
  const { t } = useTranslation(['familyEnrolments', 'common']);
  return (
    <Button
      label={t('common:edit')}
      accessibilityLabel={t('review.edit', { name })}
      variant="text"
      size="small"
      onPress={onPress}
    />
  );
}

interface LearnerRowProps {
  learner: FamilyPreview['learners'][number];
  onEdit(): void;
}

export function LearnerRow({ learner, onEdit }: LearnerRowProps): ReactElement {
  const { t } = useTranslation(['familyEnrolments', 'enrolments']);
  const { formatMoney, formatSlots } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { fullName, className, slots, offer, materials } = learner;
  const plan = offer.agreedPlan;
  const lines = [
    joinDetails(className, formatSlots(slots)),
    plan ? describeInstallments(plan) : t('review.noPrice'),
    ...materials.map(({ title, charge }) => joinDetails(title, charge && formatMoney(charge))),
  ];
  const discount =
    plan && isPositiveAmount(plan.discount)
      ? `${offer.terms.discountName ?? t('enrolments:tuition.discount')}: −${formatMoney(plan.discount)}`
      : null;
  return (
    <ListRow
      title={fullName}
      subtitle={lines.join('\n')}
      footnote={discount}
      footnoteColor="success"
      lineCount={2 * lines.length}
      leading={!isNarrowScreen && <Avatar name={fullName} />}
      action={<EditButton name={fullName} onPress={onEdit} />}
    />
  );
}

interface WaitingLearnerRowProps {
  learner: FamilyPreview['waitingLearners'][number];
  onPress(): void;
}

export function WaitingLearnerRow({
  learner: { fullName, className },
  onPress,
}: WaitingLearnerRowProps): ReactElement {
  const { t } = useTranslation('familyEnrolments');
  return (
    <ListRow
      title={fullName}
      subtitle={t('review.waiting', { className })}
      subtitleColor="warning"
      lineCount={2}
      leading={<Avatar name={fullName} />}
      onPress={onPress}
    />
  );
}

export interface ReviewChoices {
  method: PaymentChoice;
  invite: boolean;
  /** Undefined keeps what the contact's record says. */
  whatsappOptOut: boolean | undefined;
}

interface ContactCardProps {
  contact: FamilyPreview['contact'];
  choices: ReviewChoices;
  onChange(choices: ReviewChoices): void;
  onEdit(): void;
}

export function ContactCard({ contact, choices, onChange, onEdit }: ContactCardProps): ReactElement {
  const { t } = useTranslation('familyEnrolments');
  const { formatPhone } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { fullName, phone, email, invitationState } = contact;
  const isOptedOut = choices.whatsappOptOut ?? contact.whatsappOptOut;
  return (
    <RowGroup>
      <ListRow
        title={fullName}
        subtitle={joinDetails(t('review.contact'), phone && formatPhone(phone))}
        footnote={invitationState === 'available' ? null : t(`review.${invitationState}`)}
        footnoteColor="secondaryText"
        lineCount={2}
        leading={!isNarrowScreen && <Avatar name={fullName} />}
        action={<EditButton name={fullName} onPress={onEdit} />}
      />
      {invitationState === 'available' && (
        <CheckRow
          title={t('review.invite')}
          subtitle={email ?? undefined}
          isChecked={choices.invite}
          onToggle={() => onChange({ ...choices, invite: !choices.invite })}
        />
      )}
      {phone ? (
        <CheckRow
          title={t('review.whatsApp')}
          isChecked={!isOptedOut}
          onToggle={() => onChange({ ...choices, whatsappOptOut: !isOptedOut })}
        />
      ) : null}
    </RowGroup>
  );
}
