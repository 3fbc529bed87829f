/** SQL conditions on `review_states`. They must equal the conditions of its partial indexes. */
export const IS_SCHEDULED = "state <> 'new' AND is_suspended = 0";
export const IS_NEW = "state = 'new' AND is_suspended = 0";
export const IS_WEAK = "state <> 'mastered' AND (lapses >= 2 OR last_result = 'again')";

/** Expands one parameter, a JSON array, into the right-hand side of `IN`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
