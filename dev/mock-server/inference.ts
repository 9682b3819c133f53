import express, { type Router } from 'express';
import { z } from 'zod';

export const MOCK_MODEL_NAME = 'sample-model';

const SAMPLE_ANSWER = [
  '**Sample answer.** No model is connected, so this text is the same for every question.',
  '',
  'A balanced meal usually has:',
  '',
  '- vegetables or fruit',
  '- a source of protein, such as beans, eggs or fish',
  '- a whole grain, such as oats or brown rice',
].join('\n');

const SAMPLE_FOODS = [
  { name: 'Sample grilled chicken', grams: 150, kcal: 248, proteinG: 46, carbsG: 0, fatG: 5 },
  { name: 'Sample white rice', grams: 180, kcal: 234, proteinG: 5, carbsG: 50, fatG: 1 },
];

/** The server names each structured reply that it requests. */
const REPLIES_BY_SCHEMA_NAME = {
  meal_photo: { foods: SAMPLE_FOODS },
  // Only the first entry gets a food, so a second one shows the unmatched state.
  description: {
    foods: [
      { entry: 1, name: 'Sample dish', grams: 200, kcal: 300, proteinG: 12, carbsG: 36, fatG: 12 },
    ],
  },
  // A label reading has no name that could mark it as a sample, so it would pass for a real one.
  nutrition_label: {
    basis: 'unreadable',
    baseUnit: 'g',
    servingSize: null,
    kcal: 0,
    proteinG: 0,
    carbsG: 0,
    fatG: 0,
    fiberG: null,
    sugarG: null,
  },
};

const chatRequestSchema = z.object({
  model: z.literal(MOCK_MODEL_NAME),
  response_format: z
    .object({
      json_schema: z.object({ name: z.enum(['meal_photo', 'description', 'nutrition_label']) }),
    })
    .optional(),
});

/** A stand-in for the OpenAI-compatible chat API, with canned replies. */
export function createMockInferenceRouter(): Router {
  return express
    .Router()
    .post('/v1/chat/completions', express.json({ limit: '8mb' }), (request, response) => {
      const { data, error } = chatRequestSchema.safeParse(request.body);
      if (error) {
        const message = z.prettifyError(error);
        response.status(400).json({ error: { message, type: 'invalid_request_error' } });
        return;
      }
      const schemaName = data.response_format?.json_schema.name;
      const content = schemaName
        ? JSON.stringify(REPLIES_BY_SCHEMA_NAME[schemaName])
        : SAMPLE_ANSWER;
      response.json({
        object: 'chat.completion',
        model: MOCK_MODEL_NAME,
        choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
      });
    });
}
