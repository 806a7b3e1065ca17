export const repeatToLength = (text, length) =>
  text.repeat(length).slice(0, length).trim();
