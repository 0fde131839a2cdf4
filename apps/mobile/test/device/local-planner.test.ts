import { PLAN_REQUEST } from '@starwend/core/test/plan-request';
import { TurboModuleRegistry } from 'react-native';

import { createLocalPlanner } from '../../src/device/local-planner';

const { signal } = new AbortController();

function createPlannerWithModule(nativeModule) {
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementationOnce((name) => (name === 'NativeAppleLLM' ? nativeModule : null));
  return createLocalPlanner();
}

function createGenerateTextMock() {
  const text = '{"titles": ["Right hand", "Both hands", "From memory"]}';
  return jest.fn().mockResolvedValue([{ type: 'text', text }]);
}

describe('createLocalPlanner', () => {
  it('is unavailable where the native module is not registered', async () => {
    expect(await createPlannerWithModule(null).isAvailable()).toBe(false);
  });

  it.each([true, false])('reports an availability of %s from the system', async (isAvailable) => {
    const planner = createPlannerWithModule({ isAvailable: () => isAvailable });

    expect(await planner.isAvailable()).toBe(isAvailable);
  });

  it("pairs the model's titles with the generator's dates", async () => {
    const planner = createPlannerWithModule({ generateText: createGenerateTextMock() });

    expect(await planner.generatePlan(PLAN_REQUEST, signal)).toEqual([
      { title: 'Right hand', dueDate: '2025-02-01' },
      { title: 'Both hands', dueDate: '2025-03-01' },
      { title: 'From memory', dueDate: '2025-03-31' },
    ]);
  });

  it('sends the goal in a final user message, as the native module requires', async () => {
    const generateText = createGenerateTextMock();

    await createPlannerWithModule({ generateText }).generatePlan(PLAN_REQUEST, signal);

    expect(generateText.mock.lastCall[0]).toEqual([
      { role: 'system', content: expect.any(String) },
      { role: 'user', content: expect.stringContaining('Learn Clair de Lune') },
    ]);
  });

  it('constrains the reply to one title per date', async () => {
    const generateText = createGenerateTextMock();

    await createPlannerWithModule({ generateText }).generatePlan(PLAN_REQUEST, signal);

    expect(generateText.mock.lastCall[1].schema).toEqual({
      type: 'object',
      properties: {
        titles: { type: 'array', items: { type: 'string' }, minItems: 3, maxItems: 3 },
      },
      required: ['titles'],
    });
  });

  it('rejects a reply without text', async () => {
    const planner = createPlannerWithModule({ generateText: async () => [] });

    await expect(planner.generatePlan(PLAN_REQUEST, signal)).rejects.toThrow('no part of type');
  });
});
