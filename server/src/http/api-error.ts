import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  cannot_follow_self: 400,
  not_a_text_file: 400,
  unbalanced_quotes: 400,
  no_cards_found: 400,
  too_many_cards: 400,
  too_many_reviews: 400,

  unauthenticated: 401,
  invalid_credentials: 401,
  incorrect_password: 401,
  invalid_reset_code: 401,
  provider_sign_in_failed: 401,
  identity_mismatch: 401,

  forbidden: 403,
  not_owner: 403,
  deck_private: 403,
  deck_friends_only: 403,
  deck_not_shareable: 403,
  deck_not_in_group: 403,
  not_group_member: 403,
  not_group_owner: 403,
  not_invited: 403,
  person_unavailable: 403,
  progress_private: 403,
  progress_friends_only: 403,
  follows_friends_only: 403,

  not_in_conversation: 403,
  chat_needs_friend: 403,
  live_not_member: 403,
  live_not_host: 403,
  live_not_joined: 403,
  live_deck_not_shared: 403,
  not_found: 404,
  group_not_found: 404,
  handle_not_found: 404,

  email_taken: 409,
  handle_taken: 409,
  already_group_member: 409,
  group_full: 409,
  too_many_invitations: 409,
  deck_audience_unconfirmed: 409,
  source_busy: 409,
  storage_full: 409,
  library_full: 409,
  too_many_decks: 409,
  too_many_sources: 409,
  too_many_messages: 409,
  too_many_chats: 409,
  too_many_follows: 409,
  too_many_blocks: 409,
  too_many_groups: 409,
  too_many_group_decks: 409,

  message_id_taken: 409,
  live_deck_empty: 409,
  live_already_running: 409,
  live_already_answered: 409,
  live_question_closed: 409,
  live_cannot_advance: 409,
  not_enough_content: 422,
  file_empty: 422,
  file_unsupported: 422,
  file_unreadable: 422,
  image_too_large: 422,
  pdf_password_protected: 422,
  pdf_too_many_pages: 422,
  page_range_invalid: 422,

  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
    message: z.string(),
    fields: z.array(z.string()).optional().describe('Paths of invalid fields, as `logs.3.result`'),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.output<typeof errorBodySchema>;

/** An expected failure. The app words `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly fields?: string[],
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    limitName: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', `Rate limit ${limitName} exceeded; retry in ${retryAfterSeconds} s`);
  }
}
