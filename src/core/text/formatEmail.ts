/** For display only: a zero-width space lets a long address wrap before the @. */
export const formatEmail = (email: string): string => email.replace('@', '\u200b@');
