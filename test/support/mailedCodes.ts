/** Reads mailed codes from caught mail. */

const SUBJECT_PATTERNS = { verify: /^Confirm your e-mail/, reset: /^Reset your/ };

/** Oldest first. */
export function listMailedCodes(messages, email, purpose) {
  return messages
    .filter((mail) => mail.recipients.includes(email) && SUBJECT_PATTERNS[purpose].test(mail.subject))
    .map((mail) => /^\d{6}$/m.exec(mail.text)[0]);
}

export function createWrongCode(code) {
  return `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
}
