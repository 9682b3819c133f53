import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Image, Linking } from 'react-native';

import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { saveTargets } from '@/features/preferences/infrastructure/targetQueries';
import { addWater } from '@/features/water/infrastructure/waterQueries';
import type { ApiSchemas } from '@/shared/api/apiClient';
import type { Database } from '@/shared/database/journalDatabase';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { advanceTime, fillFields, pressButton, renderApp } from '@dev/testing/renderApp';
import { renderSubscriberApp } from '@dev/testing/renderSubscriberApp';
import { createErrorResponse } from '@dev/testing/testAccessServer';

import { addAnswer, addQuestion, readLatestMessages } from '../../infrastructure/messageQueries';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const RESETS_ON = '2027-01-14T12:00:00Z';
const DISCLAIMER = 'AI answers can be wrong. General information, not medical advice.';

function createAnswer(text = 'Try lentils.', asksUsed = 3): Response {
  return Response.json({
    text,
    isSupportiveReply: false,
    usage: { asksUsed, resetsOn: RESETS_ON },
  } satisfies ApiSchemas['AskResponse']);
}

const seedExchanges = (exchangeCount: number) => async (database: Database) => {
  for (let number = 1; number <= exchangeCount; number++) {
    const question = await addQuestion(database, `Question ${number}`);
    await addAnswer(database, { questionId: question.id, answerText: `Answer ${number}` });
  }
};

/** Requests get `responses` in order, and then a successful answer. */
async function renderAsk(
  responses: (Response | Promise<Response>)[] = [],
  options: Parameters<typeof renderSubscriberApp>[0] = {},
) {
  const requestBodies: unknown[] = [];
  const app = await renderSubscriberApp({
    ...options,
    async handleRequest(request) {
      requestBodies.push(await request.json());
      return responses.shift() ?? createAnswer();
    },
  });
  await pressButton('Ask');
  await advanceTime();
  return { ...app, requestBodies };
}

async function sendQuestion(text = 'What has protein?'): Promise<void> {
  await fillFields({ 'Your question': text });
  await pressButton('Send');
  await advanceTime();
}

beforeEach(() => jest.clearAllMocks());

test('a starter question gets an answer with the disclaimer and updates the quota', async () => {
  await renderAsk();

  await pressButton('How can I eat more fibre?');

  expect(await screen.findByText('Try lentils.')).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  expect(screen.getByText('47 of 50 questions left')).toBeOnTheScreen();
});

test('sends no totals by default', async () => {
  const { requestBodies } = await renderAsk();

  await sendQuestion(' What has protein? ');

  expect(requestBodies).toEqual([{ text: 'What has protein?', history: [] }]);
});

test('sends today’s totals when the toggle is on', async () => {
  const { requestBodies } = await renderAsk([], {
    async seedJournal(database) {
      await saveMeal(database, createTestMeal());
      await addWater(database, { date: '2027-01-10', ml: 250 });
    },
  });
  fireEvent(screen.getByLabelText('Include today’s totals'), 'valueChange', true);

  await sendQuestion();

  expect(requestBodies).toMatchObject([{ context: { kcal: 300, waterMl: 250, kcalTarget: null } }]);
});

test('sends the calorie and macro targets with the totals', async () => {
  const targets = { kcalTarget: 2000, proteinG: 120, carbsG: 230, fatG: 65, waterTargetMl: 2000 };
  const { requestBodies } = await renderAsk([], {
    seedJournal: (database) => saveTargets(database, '2027-01-01', targets),
  });
  fireEvent(screen.getByLabelText('Include today’s totals'), 'valueChange', true);

  await sendQuestion();

  expect(requestBodies).toMatchObject([
    { context: { kcalTarget: 2000, proteinTargetG: 120, carbsTargetG: 230, fatTargetG: 65 } },
  ]);
});

test('sends the last six messages with a follow-up question', async () => {
  const { requestBodies } = await renderAsk([], { seedJournal: seedExchanges(4) });

  await sendQuestion('And without dairy?');

  expect(requestBodies).toMatchObject([
    {
      history: [2, 3, 4].flatMap((number) => [
        { role: 'user', text: `Question ${number}` },
        { role: 'assistant', text: `Answer ${number}` },
      ]),
    },
  ]);
});

test('Retry answers a failed question without repeating it', async () => {
  await renderAsk([createErrorResponse(504, 'timeout')]);
  await sendQuestion();

  await pressButton('Retry');

  expect(await screen.findByText('Try lentils.')).toBeOnTheScreen();
  expect(screen.getAllByText('What has protein?')).toHaveLength(1);
});

test('a pending question is answered after the user leaves and returns', async () => {
  let resolveResponse: (response: Response) => void = () => undefined;
  await renderAsk([new Promise((resolve) => (resolveResponse = resolve))]);
  await sendQuestion();

  await pressButton('Back');
  await pressButton('Ask');
  expect(await screen.findByText('Thinking…')).toBeOnTheScreen();
  resolveResponse(createAnswer());

  expect(await screen.findByText('Try lentils.')).toBeOnTheScreen();
});

test('submits at the limit, so that the server can give its supportive reply', async () => {
  await renderAsk([createAnswer('You deserve support.', 50)], {
    usage: { asks: { used: 50, limit: 50, resetsOn: RESETS_ON } },
  });

  await sendQuestion();

  expect(await screen.findByText('You deserve support.')).toBeOnTheScreen();
  expect(screen.getByText('Limit reached, resets on 14 January')).toBeOnTheScreen();
});

test('does not send while offline, and keeps the text', async () => {
  const { setOnline, requestBodies } = await renderAsk();
  await setOnline(false);

  await sendQuestion('What has iron?');

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('What has iron?');
  expect(requestBodies).toEqual([]);
});

test('does not send a question over the limit', async () => {
  const { requestBodies } = await renderAsk();

  await sendQuestion('a'.repeat(1001));

  expect(screen.getByText('1 character over the limit of 1,000')).toBeOnTheScreen();
  expect(requestBodies).toEqual([]);
});

test('a user without Full Access can read earlier answers but cannot ask', async () => {
  await renderApp({ seedJournal: seedExchanges(1) });

  await pressButton('Ask');

  expect(await screen.findByText('Answer 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See Full Access' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your question')).toBeNull();
});

test('loads earlier messages on request', async () => {
  await renderAsk([], { seedJournal: seedExchanges(11) });
  expect(screen.queryByText('Answer 1')).toBeNull();

  await pressButton('Earlier messages');

  expect(await screen.findByText('Answer 1')).toBeOnTheScreen();
});

test('Clear deletes the stored messages', async () => {
  const { journal } = await renderAsk([], { seedJournal: seedExchanges(2) });

  await pressButton('Clear conversation');
  await pressButton('Clear');

  expect(await journal.runQuery((database) => readLatestMessages(database, 10))).toEqual([]);
});

describe('report', () => {
  async function submitReport(response: Response) {
    const app = await renderAsk([response], { seedJournal: seedExchanges(1) });
    await pressButton('Report this answer');
    await fillFields({ 'What was wrong? (optional)': 'Not true' });
    await pressButton('Send report');
    return app;
  }

  test('sends only the answer and the comment', async () => {
    const { requestBodies } = await submitReport(new Response(null, { status: 204 }));

    expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
    expect(requestBodies).toEqual([{ text: 'Answer 1', comment: 'Not true' }]);
  });

  test('keeps the comment after a failure', async () => {
    await submitReport(createErrorResponse(503, 'unavailable'));

    expect(await screen.findByText('The report wasn’t sent. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('What was wrong? (optional)')).toHaveDisplayValue('Not true');
  });
});

describe('Markdown', () => {
  test('renders no image, and shows HTML as text', async () => {
    await renderAsk([createAnswer('![chart](https://example.com/a.png)\n\n<img src="x">')]);

    await sendQuestion();

    expect(await screen.findByText(/^<img src=/)).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  test('opens only https links', async () => {
    await renderAsk([
      createAnswer('[secure](https://example.com/) [plain](http://example.com/) [call](tel:123)'),
    ]);
    await sendQuestion();

    for (const text of ['secure', 'plain', 'call']) fireEvent.press(await screen.findByText(text));

    expect(jest.mocked(openURL).mock.calls).toEqual([['https://example.com/']]);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});
