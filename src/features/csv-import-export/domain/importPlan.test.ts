import { parseCsvTable } from './csvTable';
import { planImport, type ImportAnswers, type ImportPlan } from './importPlan';

const MY_FITNESS_PAL = 'Date,Meal,Calories,Fat (g),Carbohydrates (g),Fiber,Sugar,Protein (g),Note';
const CRONOMETER =
  'Day,Time,Group,Food Name,Amount,Energy (kcal),Net Carbs (g),Carbs (g),Water (g),Protein (g)';
const LOSE_IT = 'Date,Name,Meal,Quantity,Units,Calories,Deleted,Fat (g)';

const getImportResult = (lines: string[], answers: ImportAnswers = {}) =>
  planImport(parseCsvTable(new TextEncoder().encode(lines.join('\n'))), answers);

function planLines(lines: string[], answers?: ImportAnswers): ImportPlan {
  const plan = getImportResult(lines, answers);
  if ('topic' in plan) throw new Error(`expected a plan, got the question ${plan.topic}`);
  return plan;
}

const getItems = (lines: string[]) => planLines(lines).meals.flatMap((meal) => meal.items);

describe('MyFitnessPal', () => {
  test('a row becomes a meal of one serving at the usual time', () => {
    const { meals } = planLines([MY_FITNESS_PAL, '2026-03-14,Lunch,512.5,20,60,4,9,25,']);

    expect(meals).toMatchObject([
      {
        date: '2026-03-14',
        time: '12:30',
        slot: 'lunch',
        source: 'manual',
        items: [
          {
            name: 'Lunch from MyFitnessPal',
            qty: 1,
            kcal: 512.5,
            fatG: 20,
            carbsG: 60,
            fiberG: 4,
            sugarG: 9,
            proteinG: 25,
          },
        ],
      },
    ]);
  });

  test('an unknown meal name becomes a snack', () => {
    expect(planLines([MY_FITNESS_PAL, '2026-03-14,PreWorkout,200']).meals[0]?.slot).toBe('snack');
  });

  test('a weight file asks for its unit', () => {
    expect(getImportResult(['Date,Weight', '2026-03-14,150.5'])).toEqual({
      topic: 'weightUnit',
      exampleText: '150.5',
    });
  });

  test('a weight is converted from the chosen unit', () => {
    expect(
      planLines(['Date,Weight', '2026-03-14,100'], { weightUnit: 'lb' }).weights[0]?.kg,
    ).toBeCloseTo(45.359237);
  });
});

describe('Cronometer', () => {
  test.each([
    ['150.00 g', 150, 'g'],
    ['2.00 x 0.50 cup', 1, 'cup'],
    ['1.00 full recipe', 1, 'full recipe'],
    ['"2.00 slice, 4"" thick"', 2, 'slice, 4" thick'],
    ['0.00 g', 1, 'serving'],
  ])('reads the amount %s', (amount, qty, unit) => {
    expect(getItems([CRONOMETER, `2011-4-18,,Lunch,Rice,${amount},200`])).toMatchObject([
      { qty, unit },
    ]);
  });

  test('rows of one group and time form one meal', () => {
    const { meals } = planLines([
      CRONOMETER,
      '2011-4-18,1:05 PM,Lunch,Rice,1 cup,200',
      '2011-4-18,13:05,Lunch,Peas,1 cup,80',
    ]);

    expect(meals).toMatchObject([
      { date: '2011-04-18', time: '13:05', items: [{ name: 'Rice' }, { name: 'Peas' }] },
    ]);
  });

  test('matches whole column names', () => {
    expect(getItems([CRONOMETER, '2011-4-18,,Lunch,Rice,1 cup,200,40,44,100,4'])[0]?.carbsG).toBe(
      44,
    );
  });

  test('a blank energy is computed from the macros', () => {
    expect(getItems([CRONOMETER, '2011-4-18,,Lunch,Rice,1 cup,,40,44,100,4'])[0]?.kcal).toBe(192);
  });

  test('a row with neither energy nor amount is reported', () => {
    expect(planLines([CRONOMETER, '2011-4-18,,Lunch,Rice,0.00 g,']).skippedRows).toEqual([
      { reason: 'No calories and no amount', rowNumbers: [2] },
    ]);
  });

  test('a long name is shortened at a word', () => {
    expect(
      getItems([CRONOMETER, `2011-4-18,,Lunch,${'word '.repeat(44)},1 cup,200`])[0]?.name,
    ).toHaveLength(79);
  });

  test('reads weights in mixed units and skips other metrics', () => {
    const { weights } = planLines([
      'Day,Group,Metric,Unit,Amount',
      '2026-03-14,,Weight,kg,70',
      '2026-03-15,,Weight (Google Fit),lbs,100',
      '2026-03-15,,Heart Rate,bpm,60',
    ]);

    expect(weights.map(({ kg }) => kg)).toEqual([70, expect.closeTo(45.359237)]);
  });
});

describe('Lose It', () => {
  test('reads a thousands comma and an unknown value', () => {
    expect(getItems([LOSE_IT, '03/14/2026,Pizza,Dinner,1,Each,"1,200",0,n/a'])).toMatchObject([
      { kcal: 1200, fatG: null },
    ]);
  });

  test('reads a thousands comma beside decimal commas', () => {
    expect(
      getItems([LOSE_IT.replaceAll(',', ';'), '03/14/2026;Pizza;Dinner;1,5;Each;1,200;0;9'])[0]
        ?.kcal,
    ).toBe(1200);
  });

  test.each(['1', 'true'])('skips a row whose Deleted is %s', (deleted) => {
    expect(
      planLines([LOSE_IT, `03/14/2026,Pizza,Dinner,1,Each,300,${deleted},9`]).skippedRows[0]
        ?.reason,
    ).toBe('Deleted in Lose It');
  });

  test('keeps identical rows under different ids', () => {
    const row = '03/14/2026,Cookie,Evening Snacks,1,Each,90,0,4';

    expect(new Set(getItems([LOSE_IT, row, row]).map(({ id }) => id)).size).toBe(2);
  });

  test('skips the exercise rows of a weekly export', () => {
    const { skippedRows } = planLines([
      LOSE_IT.replace('Meal', 'Type'),
      '03/14/2026,Walking,Exercise,30,Minutes,120',
    ]);

    expect(skippedRows[0]?.reason).toBe('Exercise, not food');
  });
});

describe('a file saved from a spreadsheet', () => {
  const header = 'Date,Meal,Calories,Fat (g)';

  test.each([
    [
      'semicolons and decimal commas',
      ['Date;Meal;Calories;Fat (g)', '2026-03-14;Lunch;1.200,5;1,25'],
    ],
    ['tabs', ['Date\tMeal\tCalories\tFat (g)', '2026-03-14\tLunch\t1200.5\t1.25']],
    ['a byte-order mark and CRLF', [`\uFEFF${header}\r`, '2026-03-14,Lunch,1200.5,1.25\r']],
    [
      'a padded upper-case header',
      [' DATE , MEAL , CALORIES , FAT (G) ', '2026-03-14,Lunch,1200.5,1.25'],
    ],
    ['a title and empty rows', ['My diary', '', header, ',,,', '2026-03-14,Lunch,1200.5,1.25', '']],
    ...[
      '3/14/2026',
      '14.03.2026',
      '14/3/26',
      '14-Mar-26',
      '"March 14, 2026"',
      '2026/03/14 00:00:00',
    ].map((date): [string, string[]] => [
      `the date ${date}`,
      [header, `${date},Lunch,1200.5,1.25`],
    ]),
  ])('with %s gives the clean result', (_name, lines) => {
    expect(planLines(lines)).toEqual(planLines([header, '2026-03-14,Lunch,1200.5,1.25']));
  });

  test('with dates that read both ways asks for the order', () => {
    expect(getImportResult([header, '3/4/2026,Lunch,500'])).toEqual({
      topic: 'dateOrder',
      exampleText: '3/4/2026',
    });
  });

  test.each([
    [
      'both date orders',
      [header, '14/3/2026,Lunch,500', '3/15/2026,Lunch,500'],
      'day first (14/3/2026)',
    ],
    [
      'an undecidable separator',
      ['Date;Meal;Calories', '2026-03-14;Lunch;1,200'],
      '“1,200” in row 2',
    ],
    ['an unclosed quote', [header, '2026-03-14,"Lunch,500'], 'Row 2 has a quotation mark'],
    ['unknown columns', ['a,b', '1,2'], 'column names aren’t those'],
    ['no rows', [header], 'no rows'],
  ])('with %s names the cause', (_name, lines, message) => {
    expect(() => planLines(lines)).toThrow(message);
  });

  test('in another encoding names the cause', () => {
    expect(() => parseCsvTable(new Uint8Array([0x43, 0x61, 0x66, 0xe9, 0x2c]))).toThrow('UTF-8');
  });

  test.each([
    ['2026-02-30,Lunch,500', 'The date isn’t readable'],
    ['2026-03-14,Lunch,-5', 'Calories must be a number, 0 or more'],
    ['2026-03-14,Lunch,10001', 'Calories can be at most 10,000'],
    ['2026-03-14,Lunch,1,200,9', 'More values than column names'],
  ])('reports the row %s', (row, reason) => {
    expect(planLines([header, row]).skippedRows).toEqual([{ reason, rowNumbers: [2] }]);
  });
});
