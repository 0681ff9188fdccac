import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { Language } from '../../values/language.js';
import { definitionByTopic, type Channel, type Topic } from './kinds.js';

const defaultChannelByTopic = JSON.stringify(
  Object.fromEntries(
    Object.entries(definitionByTopic).map(([topic, { defaultChannel }]) => [topic, defaultChannel]),
  ),
);

export interface Recipient {
  name: string;
  phone: string | null;
  email: string | null;
  /** Null without an account. */
  language: Language | null;
  hasApp: boolean;
  /** Where a copy goes when the recipient has not turned its topic off. */
  channel: Channel;
  /** True when email is possible, should WhatsApp fail. */
  acceptsEmail: boolean;
  isOptedOut: boolean;
}

/**
 * One row of `Recipient`, with the channel of their copies of `topic`: WhatsApp when the unit chose it and they
 * agreed, else email, else none. Previews and deliveries both read it.
 */
export function selectRecipient(
  { adapters }: Context,
  recipientId: Expression<unknown>,
  topic: Expression<unknown>,
): RawBuilder<Recipient> {
  return sql<Recipient>`(
    select contact.name, contact.phone, mail.email, account.language, account.login_id is not null as has_app,
      mail.accepts_email,
      case
        when choice.channel = 'whatsapp' and ${adapters.whatsAppSender !== null}::boolean
          and units.whatsapp_phone_number_id is not null and contact.phone is not null
          and not contact.whatsapp_opt_out then 'whatsapp'
        when mail.accepts_email then 'email'
        else 'app'
      end as channel,
      exists (
        select from notification_opt_outs as opt_outs where opt_outs.recipient_id = contact.id and opt_outs.topic = ${topic}
      ) as is_opted_out
    from (
      select id, unit_id, coalesce(contact_name, name) as name, phone, email, whatsapp_opt_out from payer_profiles
      union all select id, unit_id, full_name, phone, email, whatsapp_opt_out from people where kind = 'teacher'
      union all select id, unit_id, name, phone, null, whatsapp_opt_out from leads
    ) as contact
    join units on units.id = contact.unit_id
    left join lateral (
      select email, language, login_id from users
      where (person_id = contact.id or guardian_id = contact.id) and active limit 1) as account on true
    cross join lateral (
      select coalesce(
        (select channel from notification_channels as channels
          where channels.unit_id = contact.unit_id and channels.topic = ${topic}),
        ${defaultChannelByTopic}::jsonb ->> ${topic}) as channel) as choice
    cross join lateral (
      select coalesce(contact.email, account.email) as email, choice.channel <> 'app'
        and ${adapters.mailSender !== null}::boolean
        and coalesce(contact.email, account.email) is not null as accepts_email) as mail
    where contact.id = ${recipientId})`;
}

export async function findRecipientTopics(context: UnitContext, recipientId: string | null, topics: Topic[]) {
  const { rows } = await sql<Recipient & { topic: Topic }>`
    select listed.topic, recipient.*
    from unnest(${topics}::text[]) with ordinality as listed (topic, index),
      lateral ${selectRecipient(context, sql`${recipientId}::uuid`, sql`listed.topic`)} as recipient
    order by listed.index`.execute(context.database);
  return rows;
}

export function findUnitChannels({ database, unit }: UnitContext) {
  return database
    .selectFrom('notificationChannels')
    .select(['topic', 'channel'])
    .where('unitId', '=', unit.id)
    .execute();
}

export async function upsertUnitChannel({ database, unit }: UnitContext, topic: Topic, channel: Channel) {
  await database
    .insertInto('notificationChannels')
    .values({ unitId: unit.id, topic, channel })
    .onConflict((conflict) => conflict.columns(['unitId', 'topic']).doUpdateSet({ channel }))
    .execute();
}

export async function insertOptOut({ database, unit, actor }: UnitContext, topic: Topic) {
  await database
    .insertInto('notificationOptOuts')
    .values({ unitId: unit.id, personId: actor.personId, guardianId: actor.guardianId, topic })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteOptOut({ database }: UnitContext, recipientId: string, topic: Topic) {
  await database
    .deleteFrom('notificationOptOuts')
    .where('recipientId', '=', recipientId)
    .where('topic', '=', topic)
    .execute();
}
