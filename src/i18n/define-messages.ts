/** Types the French messages against the English ones: a missing or extra key fails `tsc`. */
export function defineMessages<Messages>(messages: {
  en: Messages;
  fr: NoInfer<Messages>;
}): Record<'en' | 'fr', Messages> {
  return messages;
}
