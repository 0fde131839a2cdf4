import { buildGoal } from '@starwend/core/test/goal-builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { performGesture, performInstantTap } from '../support/gestures';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
  restartApp,
} from '../support/render-app';

const CARD_HEIGHT = 90;
const DRAG_STEP_COUNT = 8;

const getCard = (title) => screen.getByRole('button', { name: new RegExp(`^${title},`) });
const getCards = () => screen.getAllByRole('button', { name: /^[ABC],/ });
const getCardOrder = () => getCards().map(({ props }) => props.accessibilityLabel[0]);

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getBandIndex(title) {
  let element = screen.getByRole('button', { name: new RegExp(`^Timeline of ${title},`) });
  while (element.props.index === undefined) element = element.parent;
  return element.props.index;
}

function renderThreeGoals() {
  return renderApp({
    goals: ['A', 'B', 'C'].map((title, sortOrder) => buildGoal({ title, sortOrder })),
  });
}

/** Jest has no layout engine, and the list needs each card's frame to find a drop position. */
async function measureCards() {
  getCards().forEach((card, index) => {
    const layout = { x: 0, y: index * CARD_HEIGHT, width: 390, height: CARD_HEIGHT };
    fireEvent(card, 'layout', { nativeEvent: { layout } });
  });
  await flushUpdates();
}

/** The drag ends `dropOffset` points below the exact position of `toIndex`. */
function buildDragEvents(fromIndex, toIndex, dropOffset = 5) {
  const distance = (toIndex - fromIndex) * CARD_HEIGHT + dropOffset;
  return Array.from({ length: DRAG_STEP_COUNT + 1 }, (_, step) => {
    const translationY = (distance * step) / DRAG_STEP_COUNT;
    return { translationY, y: (fromIndex + 0.5) * CARD_HEIGHT + translationY };
  });
}

async function dragHandle(fromIndex, toIndex, dropOffset) {
  await measureCards();
  await performGesture(
    ['goal-list-drag', `goal-handle-${fromIndex}`],
    buildDragEvents(fromIndex, toIndex, dropOffset),
  );
}

async function performCardAction(title, actionName) {
  fireEvent(getCard(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

describe('reordering', () => {
  it('registers the first drag just after launch', async () => {
    await renderThreeGoals();

    await dragHandle(2, 0);

    expect(getCardOrder()).toEqual(['C', 'A', 'B']);
  });

  it('registers the first drag after goals are added to an empty screen', async () => {
    await renderApp();
    for (const title of ['A', 'B', 'C']) {
      await pressButton('New goal');
      await enterText('Title', title);
      await pressButton(/^Save/);
      await pressButton('Back');
    }

    await dragHandle(2, 0);

    expect(getCardOrder()).toEqual(['C', 'A', 'B']);
  });

  it.each([0, 5])(
    'moves a card once when it drops %d points off its position',
    async (dropOffset) => {
      await renderThreeGoals();

      await dragHandle(2, 0, dropOffset);
      await advanceTime(1000);

      expect(getCardOrder()).toEqual(['C', 'A', 'B']);
    },
  );

  it('renders the new order in the commit that ends the drop', async () => {
    await renderThreeGoals();

    fireEvent(getCard('C'), 'reorder', { from: 2, to: 0 });

    expect(getCardOrder()).toEqual(['C', 'A', 'B']);
  });

  it('starts no drag for a touch that ended before the JS thread received it', async () => {
    const { haptics } = await renderThreeGoals();

    await performInstantTap(['goal-list-drag', 'goal-handle-0']);

    expect(haptics.playHaptic).not.toHaveBeenCalled();
  });

  it('keeps the order after a restart', async () => {
    const services = await renderThreeGoals();
    await dragHandle(2, 0);

    await restartApp(services);

    expect(getCardOrder()).toEqual(['C', 'A', 'B']);
  });

  it('drags a card after a long press', async () => {
    await renderThreeGoals();
    await measureCards();

    fireEvent(getCard('A'), 'longPress');
    await performGesture(['goal-list-drag'], buildDragEvents(0, 1));

    expect(getCardOrder()).toEqual(['B', 'A', 'C']);
  });

  it('plays a light haptic when a drag starts', async () => {
    const { haptics } = await renderThreeGoals();

    await dragHandle(0, 1);

    expect(haptics.playHaptic.mock.calls).toEqual([['light']]);
  });

  it.each([
    ['moveUp', ['B', 'A', 'C']],
    ['moveDown', ['A', 'C', 'B']],
  ])('applies the accessibility action %s', async (actionName, expectedOrder) => {
    await renderThreeGoals();

    await performCardAction('B', actionName);

    expect(getCardOrder()).toEqual(expectedOrder);
  });

  it('offers no move beyond either end of the list', async () => {
    await renderThreeGoals();

    const actionLabels = getCards().map(({ props }) =>
      props.accessibilityActions.map(({ label }) => label),
    );

    expect(actionLabels).toEqual([['Move down'], ['Move up', 'Move down'], ['Move up']]);
  });

  it('announces the new position', async () => {
    await renderThreeGoals();

    await performCardAction('C', 'moveUp');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'C moved to position 2 of 3',
    );
  });

  it('gives the bands the order of the cards', async () => {
    await renderThreeGoals();

    await performCardAction('C', 'moveUp');

    expect(['A', 'B', 'C'].map(getBandIndex)).toEqual([0, 2, 1]);
  });

  it('restores the order and shows an error when the write fails', async () => {
    const { connection } = await renderThreeGoals();
    connection.setFailureCondition((sql) => sql.startsWith('update'));

    await dragHandle(2, 0);

    expect(getCardOrder()).toEqual(['A', 'B', 'C']);
    expect(screen.getByText(/Couldn't save the new order/)).toBeOnTheScreen();
  });
});
