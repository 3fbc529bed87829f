import type { CardIssueCode } from '@riffle/domain';

import { i18n } from '@/i18n';

/** Words a field error of the card form, whose `message` is a `CardIssueCode`. */
export function getCardIssueMessage(error: { message?: string } | undefined): string | undefined {
  return error?.message && i18n.t(`library.editor.issues.${error.message as CardIssueCode}`);
}
