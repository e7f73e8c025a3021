import { splitGraphemes } from '../../ui/text/textWidth';

/** Returns the first letter or digit of up to two words, or the first symbol if there is neither. */
export function getInitials(name: string): string {
  const text = name.normalize('NFC').toUpperCase().trim();
  const initials = text.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return initials.slice(0, 2).join('') || (splitGraphemes(text)[0] ?? '');
}
