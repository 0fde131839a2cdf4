import { buildGoal } from '@starwend/core/test/goal-builders';
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';

const activeGoal = buildGoal({ remindersEnabled: true });
const completedGoal = buildGoal({ title: 'Finished', checkpoints: [{ status: 'done' }] });
const goals = [activeGoal, buildGoal({ title: 'Second' }), completedGoal];
const [checkpoint] = activeGoal.checkpoints;
const entry = {
  id: '00000000-0000-4000-8000-000000000001',
  checkpointId: checkpoint.id,
  text: 'Note',
  createdAt: activeGoal.createdAt,
  photoCount: 2,
};
const goalUrl = `/goals/${activeGoal.id}`;

/** Each row is a name, a URL, and the buttons to press there. */
const VIEWS = [
  ['home', '/', []],
  ['templates', '/templates', []],
  ['new goal', '/goals/new', ['Generate checkpoints']],
  ['date picker', '/goals/new', [/^Start date/]],
  ['list import', '/goals/new', ['Paste a list']],
  ['edit goal', `${goalUrl}/edit`, []],
  ['planner', `${goalUrl}/edit`, ['Plan with AI']],
  ['cloud consent', `${goalUrl}/edit`, ['Plan with AI', /^Cloud/]],
  ['goal detail', goalUrl, []],
  ['goal menu', goalUrl, ['Goal options']],
  ['delete confirmation', goalUrl, ['Goal options', 'Delete goal']],
  ['reschedule', goalUrl, ['Pick up from today']],
  ['checkpoint', `${goalUrl}?checkpointId=${checkpoint.id}`, []],
  ['rename checkpoint', `/checkpoints/${checkpoint.id}/rename`, []],
  ['goal summary', `/goals/${completedGoal.id}/summary`, []],
  ['journal', '/journal', []],
  ['photo viewer', '/journal', [/photo 1/i]],
  ['entry editor', `/journal/editor?checkpointId=${checkpoint.id}&entryId=${entry.id}`, []],
  ['settings', '/settings', []],
  ['time picker', '/settings', [/^Time/]],
  ['checkpoint reminders', '/settings/reminders', []],
  ['privacy', '/settings/privacy', []],
  ['backup', '/settings/backup', []],
  ['not found', '/unknown', []],
];

function listControls() {
  return screen.UNSAFE_root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      (node.type === 'TextInput' ||
        'onClick' in node.props ||
        Boolean(node.props.onAccessibilityAction)) &&
      !isHiddenFromAccessibility(node),
  ).map(({ type, props }) => ({
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  }));
}

describe('accessibility', () => {
  it.each(VIEWS)('gives every control a role and a label: %s', async (_name, url, buttons) => {
    await renderApp({
      url,
      goals,
      entries: [entry],
      now: '2025-02-10T12:00:00.000Z',
      apiUrl: 'http://localhost',
      settings: { dailyReminderOn: true },
    });
    for (const button of buttons) await pressButton(button);

    const controls = listControls();

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  });
});
