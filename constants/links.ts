/** Where the server sends the browser at the end of a platform sign-in. */
export const AUTH_REDIRECT_URI = 'riffle://oauth';
