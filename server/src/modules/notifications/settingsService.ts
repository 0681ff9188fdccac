import { isTeachingScope } from '../../access/scope.js';
import type { RequestContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { canSendMessages } from '../messaging/index.js';
import {
  deleteOptOut,
  findRecipientTopics,
  findUnitChannels,
  insertOptOut,
  upsertUnitChannel,
} from './channelQueries.js';
import { definitionByTopic, topicSchema, type Channel, type Topic } from './kinds.js';
import { getRecipientId } from './queries.js';
import type { Preferences, UnitSettings } from './schemas.js';
import { listNotificationTemplates, type NotificationTemplate } from './texts.js';

function getTopicName({ actor }: RequestContext, topic: Topic): string {
  return getTranslator(actor.language, 'notifications', 'topics')(topic);
}

/** The templates of the topics that the unit sends by WhatsApp. It need not register the others. */
export async function listUnitNotificationTemplates(
  context: RequestContext,
): Promise<NotificationTemplate[]> {
  const { topics } = await getUnitSettings(context);
  return listNotificationTemplates(context.unit.language).filter((template) =>
    topics.some(({ topic, channel }) => topic === template.topic && channel === 'whatsapp'),
  );
}

export async function getUnitSettings(context: RequestContext): Promise<UnitSettings> {
  const channelByTopic = new Map(
    (await findUnitChannels(context)).map(({ topic, channel }) => [topic, channel]),
  );
  return {
    topics: topicSchema.options.map((topic) => ({
      topic,
      name: getTopicName(context, topic),
      channel: channelByTopic.get(topic) ?? definitionByTopic[topic].defaultChannel,
    })),
    canSendWhatsApp: await canSendMessages(context),
    canSendEmail: context.adapters.mailSender !== null,
  };
}

export async function updateUnitSettings(
  context: RequestContext,
  { topic, channel }: { topic: Topic; channel: Channel },
): Promise<UnitSettings> {
  await upsertUnitChannel(context, topic, channel);
  return getUnitSettings(context);
}

export async function getPreferences(context: RequestContext): Promise<Preferences> {
  const recipientType = isTeachingScope(context) ? 'teacher' : 'family';
  const topics = topicSchema.options.filter((topic) =>
    definitionByTopic[topic].recipients.includes(recipientType),
  );
  const rows = await findRecipientTopics(context, getRecipientId(context), topics);
  return {
    topics: rows
      .filter(({ channel }) => channel !== 'app')
      .map(({ topic, channel, isOptedOut }) => ({
        topic,
        name: getTopicName(context, topic),
        channel,
        isEnabled: !isOptedOut,
      })),
  };
}

export async function updatePreferences(
  context: RequestContext,
  { topic, isEnabled }: { topic: Topic; isEnabled: boolean },
): Promise<Preferences> {
  const recipientId = getRecipientId(context);
  if (recipientId)
    await (isEnabled ? deleteOptOut(context, recipientId, topic) : insertOptOut(context, topic));
  return getPreferences(context);
}
