import type {
  FaqItem,
  LanguageModel,
  ModelAnswer,
  SchoolProfile,
} from '../src/integrations/languageModel.js';

const FAILURE_KEYWORD = '#fail';
const TRIAL_PATTERN = /trial|experimental|prueba/i;

function extractKeywords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}{5,}/gu) ?? [];
}

function countSharedKeywords({ question }: FaqItem, message: string): number {
  return extractKeywords(question).filter((keyword) => extractKeywords(message).includes(keyword)).length;
}

/**
 * Answers with the FAQ entry that shares the most keywords with the message, or offers trial lessons, and otherwise
 * hands over. A message that repeats an offered time picks that lesson.
 */
export class FakeLanguageModel implements LanguageModel {
  isUnreachable = false;

  async answer(profile: SchoolProfile, faq: FaqItem[], message: string): Promise<ModelAnswer> {
    if (this.isUnreachable || message.includes(FAILURE_KEYWORD)) {
      throw new Error('FakeLanguageModel is set to fail');
    }
    const [closestEntry] = faq
      .filter((entry) => countSharedKeywords(entry, message) > 0)
      .toSorted(
        (first, second) => countSharedKeywords(second, message) - countSharedKeywords(first, message),
      );
    if (closestEntry) return { reply: closestEntry.answer, handover: false };
    const pickedTrial = profile.trialLessons.find(({ time }) => message.includes(time));
    if (pickedTrial) {
      return { reply: 'The school will confirm it soon.', handover: true, trialNumber: pickedTrial.number };
    }
    const offeredTimes = profile.trialLessons
      .slice(0, 3)
      .map(({ className, time }) => `${className}, ${time}`);
    if (TRIAL_PATTERN.test(message) && offeredTimes.length > 0) {
      return {
        reply: `We have a seat in: ${offeredTimes.join('; ')}. Which one suits you?`,
        handover: false,
      };
    }
    return {
      reply: `Thanks for writing! Someone from ${profile.name} will answer you soon.`,
      handover: true,
    };
  }
}
