/** Text of exactly `length` characters that wraps at its spaces. */
export const buildLongText = length =>
  `${''.padEnd(length - 1, 'Überprüfung of the north-east mezzanine sprinkler риск valve ')}.`;

/** The widest text of `length` characters, with no space to wrap at. */
export const buildLongWord = length => 'W'.repeat(length);
