import { buildRules } from '@test/builders';
import { renderApp } from '@test/render-app';
import { getLabels } from '@test/screen-queries';
import { changeText, pressButton, pressControl } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

const FAILED_CHELEM_LABEL = 'Chelem announced and failed';

async function openVariants(options = {}) {
  const app = await renderApp({ url: '/settings', ...options });
  await pressButton('All variants');
  return app;
}

async function openScoreValues(options = {}) {
  const app = await renderApp({ url: '/settings', store: 'owned', ...options });
  await pressButton('Score values');
  return app;
}

function getSampleDeltas() {
  return getLabels(/^(Taker|Partner|Defender) /);
}

describe('sample round, a contract won by 6', () => {
  test.each([
    ['switch', 'Pousse: doubled round', ['Taker +372', 'Defender −124']],
    ['switch', 'Misère', ['Taker +216', 'Defender −72']],
    ['switch', 'Extra contract: Pousse', ['Taker +141', 'Defender −47']],
    ['switch', 'Fixed contract values', ['Taker +138', 'Defender −46']],
    ['radio', 'Round the margin, To nearest 10', ['Taker +210', 'Defender −70']],
  ])('is rescored by the %s "%s" without Premium', async (role, name, expectedDeltas) => {
    await openVariants();

    await pressControl(role, name);

    expect(getSampleDeltas()).toEqual(expectedDeltas);
  });

  test('is rescored while a value is typed', async () => {
    await openScoreValues();

    changeText('Garde sans', '5');

    expect(getSampleDeltas()).toEqual(['Taker +465', 'Defender −155']);
  });
});

describe('score values', () => {
  test.each([
    ['Base value', '1001', 'Enter a whole number from −1000 to 1000.'],
    ['Base value', '', 'Enter a whole number from −1000 to 1000.'],
    ['Garde', '2.5', 'Enter a whole number from 1 to 20.'],
    ['0 oudlers', '92', 'Enter a whole number from 0 to 91.'],
  ])('%s "%s" shows a field error and disables Save', async (label, text, message) => {
    await openScoreValues();

    changeText(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('an invalid value stays editable after its variant is switched off', async () => {
    await openScoreValues({ settings: { defaultRules: buildRules({ pousseEnabled: true }) } });
    changeText('After all passed', '9');

    await pressControl('radio', 'Variants');
    await pressControl('switch', 'Pousse: doubled round');
    await pressControl('radio', 'Score values');

    expect(screen.getByLabelText('After all passed')).toHaveDisplayValue('9');
  });

  test('the Pousse multiplier accepts the decimal comma of a French keyboard', async () => {
    await openScoreValues({
      settings: { defaultRules: buildRules({ pousseContractEnabled: true }) },
    });

    changeText('Pousse', '2,5');

    expect(getSampleDeltas()).toEqual(['Taker +234', 'Defender −78']);
  });

  test('-250 is entered with digits and the sign button, without a minus key', async () => {
    await openScoreValues();

    changeText(FAILED_CHELEM_LABEL, '250');
    await pressButton(`Change the sign of ${FAILED_CHELEM_LABEL}`);
    await pressButton('Save');
    await pressButton('Score values');

    expect(screen.getByLabelText(FAILED_CHELEM_LABEL)).toHaveDisplayValue('−250');
  });

  test('a failed write shows an error and keeps the typed value', async () => {
    const { database } = await openScoreValues();
    changeText('Base value', '30');
    database.failStatement();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByLabelText('Base value')).toHaveDisplayValue('30');
  });

  test('a locked value is editable after buying Premium from it', async () => {
    await openVariants();
    await pressControl('radio', 'Score values');

    await pressButton('Base value, 25, requires Premium');
    await pressButton('Buy · €3.99');

    expect(screen.getByLabelText('Base value')).toHaveDisplayValue('25');
  });

  test('an unsaved variant keeps its value field after buying Premium', async () => {
    await openVariants();
    await pressControl('switch', 'Misère');
    await pressControl('radio', 'Score values');

    await pressButton('Misère, 10, requires Premium');
    await pressButton('Buy · €3.99');

    expect(screen.getByLabelText('Misère')).toHaveDisplayValue('10');
  });
});

describe('Reset to defaults', () => {
  test('restores the official values without Premium', async () => {
    await openVariants({ settings: { defaultRules: buildRules({ base: 50 }) } });
    await pressControl('radio', 'Score values');

    await pressButton('Reset to defaults');
    await pressButton('Reset');

    expect(getLabels(/^Base value/)).toEqual(['Base value, 25, requires Premium']);
  });

  test('replaces invalid text', async () => {
    await openScoreValues();
    changeText('Base value', '9999');

    await pressButton('Reset to defaults');
    await pressButton('Reset');

    expect(screen.getByLabelText('Base value')).toHaveDisplayValue('25');
  });
});

describe('discard guard', () => {
  test('Keep editing keeps the unsaved change', async () => {
    await openVariants();
    await pressControl('switch', 'Always four-handed');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByRole('switch', { name: 'Always four-handed' })).toBeChecked();
  });

  test('Discard returns to Settings with the stored rules', async () => {
    await openVariants();
    await pressControl('switch', 'Misère');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Misère' })).not.toBeChecked();
  });

  test('Back shows no confirmation after a change was reverted', async () => {
    await openVariants();
    await pressControl('switch', 'Misère');
    await pressControl('switch', 'Misère');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
