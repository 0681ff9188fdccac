export const leads = {
  replyTask: 'Reply to {{name}}',
  handoverNotes: {
    model_failed: 'The assistant was not available, so nothing was sent.',
    person_needed: 'This message needs a person.',
    media: 'The assistant only reads text.',
    ai_paused: 'The assistant is paused for this lead.',
    daily_limit: 'The assistant reached today’s limit of replies to this lead.',
    unit_limit: 'The assistant reached the school’s daily limit.',
    reply_unavailable: 'A reply could not be sent on WhatsApp.',
  },
};
