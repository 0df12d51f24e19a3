/** Splits an invite or access code into groups of four. The server ignores the spaces. */
export const formatCode = code => code.match(/.{1,4}/g).join(' ');
