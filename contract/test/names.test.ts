import { expect, test } from 'vitest';
import { shortName, toSearchForm } from '../src';

test.each([
  [['Mrs. Adwoa Sample'], ['Adwoa']],
  [
    ['Rev.Dr. (Mrs) Adwoa Sample', 'ALHAJI MUSA SAMPLE'],
    ['Adwoa', 'MUSA'],
  ],
  [['Mr. and Mrs. Sample'], ['Mr. and Mrs. Sample']],
  [['Rt. Rev. Kofi Sample, Jnr'], ['Kofi']],
  [['Madam Sample'], ['Madam Sample']],
  [
    ['SAMPLE Atsu', 'SAMPLE Etse'],
    ['Atsu', 'Etse'],
  ],
  [['Sample, Mrs Adwoa'], ['Adwoa']],
  [
    ['Sample Atsu', 'Sample Etse'],
    ['Sample Atsu', 'Sample Etse'],
  ],
  [
    ['Nana Ama Sample', 'Nana Kofi Sample'],
    ['Nana Ama', 'Nana Kofi'],
  ],
  [['Nana Ama Sample'], ['Nana Ama']],
  [
    ['Ama Serwaa Sample', 'Ama Sample', 'Kofi Sample'],
    ['Ama Serwaa', 'Ama Sample', 'Kofi'],
  ],
  [
    ['Kwɛku Sample', 'Kweku Example'],
    ['Kwɛku Sample', 'Kweku Example'],
  ],
  [
    ['Mr Kofi Sample', 'Mrs Kofi Sample'],
    ['Mr Kofi Sample', 'Mrs Kofi Sample'],
  ],
])('%j are called %j', (names, expected) => {
  expect(names.map((name) => shortName(name, names))).toEqual(expected);
});

test.each([
  ['Sɛlɔm', 'selom'],
  ['Renée', 'renee'],
  ['D’Almeida', 'dalmeida'],
  ['D´Almeida', 'dalmeida'],
  ['Kwεku'.toUpperCase(), 'kweku'],
  ['Kwεku', 'kweku'],
  ['Kw3ku Ad)mako 3', 'kweku adomako 3'],
])('%s is searched for as %s', (name, expected) => {
  expect(toSearchForm(name)).toBe(expected);
});
