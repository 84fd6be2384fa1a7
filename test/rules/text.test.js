import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fold } from '#rules/text.js';

test('folding ignores case, accents, width and spacing', () => {
  assert.equal(
    fold('  Café　ＭÜLLER Straße Łódź '),
    'cafe muller strasse lodz',
  );
  assert.equal(fold('ﾋﾞﾙ ２Ｆ'), 'ビル 2f');
});

test('folding keeps kana voicing, which changes the word', () => {
  assert.notEqual(fold('ビル'), fold('ヒル'));
});
