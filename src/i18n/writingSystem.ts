import type { Language } from '../api/types';

export type WritingSystem = 'latin' | 'vietnamese' | 'thai' | 'burmese' | 'chinese';

/** Ordered by line height, so that mixed text gets the tallest lines that it needs. */
const WRITING_SYSTEMS: { name: WritingSystem; language: Language; pattern: RegExp }[] = [
  { name: 'burmese', language: 'my', pattern: /[\u1000-\u109f]/ },
  { name: 'thai', language: 'th', pattern: /[\u0e00-\u0e7f]/ },
  { name: 'chinese', language: 'zh', pattern: /[\u3400-\u9fff]/ },
  { name: 'vietnamese', language: 'vi', pattern: /[\u0300-\u0323]|[ăđĩũơư\u1ea0-\u1ef9]/i },
];

/**
 * Returns the writing system whose font can draw `text`. A name can be in any script, so the text
 * decides first, and `language` decides for text in plain Latin letters.
 */
export function detectWritingSystem(text: string, language: string): WritingSystem {
  const match =
    WRITING_SYSTEMS.find(({ pattern }) => pattern.test(text)) ??
    WRITING_SYSTEMS.find((system) => system.language === language);
  return match?.name ?? 'latin';
}
