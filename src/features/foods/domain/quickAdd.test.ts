import { parseQuickAdd } from './quickAdd';

test.each(['450', ' 450 ', '450 kcal', '450cal'])('reads "%s" as 450 kcal', (text) => {
  expect(parseQuickAdd(text)).toMatchObject({ name: 'Quick add', kcal: 450, proteinG: null });
});

test.each(['', '0', '10001', '7 up', 'kcal'])('offers nothing for "%s"', (text) => {
  expect(parseQuickAdd(text)).toBeNull();
});
