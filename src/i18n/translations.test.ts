import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { recordSchemas } from '@/api/generated/recordSchemas';
import { UNLISTED_FIELDS } from '@/domain/audit/fields';

import { errorTranslations } from './errorCodes';
import { i18n } from './i18n';
import { en } from './locales/en';
import { fr } from './locales/fr';

function listTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listTexts(value, `${prefix}${name}.`),
  );
}

/** A language may spell out a count, as in "one project". */
function listPlaceholders(text = ''): string {
  const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

describe('translations', () => {
  it('use the same placeholders in French and English', () => {
    const frenchTexts = new Map(listTexts(fr));
    const mismatches = listTexts(en).filter(
      ([key, text]) => listPlaceholders(text) !== listPlaceholders(frenchTexts.get(key)),
    );
    expect(mismatches).toEqual([]);
  });

  it('use the typographic apostrophe in French', () => {
    expect(listTexts(fr).filter(([, text]) => text.includes("'"))).toEqual([]);
  });

  it('cover every error code of the API', () => {
    const codes: string[] = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components
      .schemas.ErrorCode.enum;
    expect(codes.filter((code) => !(code in errorTranslations))).toEqual([]);
  });

  it('name every audited field', () => {
    const labels = { ...en.auditRecords.fields, ...en.projects.fields };
    const fields = Object.values(recordSchemas).flatMap(({ properties }) =>
      Object.keys(properties),
    );
    expect(fields.filter((field) => !UNLISTED_FIELDS.has(field) && !(field in labels))).toEqual([]);
  });

  it('treat zero as singular in French', () => {
    expect(i18n.getFixedT('fr', 'projects')('personCount', { count: 0 })).toBe('0 personne');
  });

  it('keep French punctuation on the line of its word', () => {
    expect(i18n.getFixedT('fr')('unsavedChanges.title')).toBe(
      'Abandonner les modifications\u00A0?',
    );
  });
});
