import { buildGame } from '@test/builders';
import { renderScoreboard } from '@test/render-app';
import { getPreviewLabels } from '@test/round-entry-queries';
import { pressMenuItem } from '@test/scoreboard-actions';
import { getDisplayedTotals, getHeaderLabels, getLabels } from '@test/screen-queries';
import {
  fillRound,
  pressButton,
  pressControl,
  recordRound,
  selectOption,
  typeOnKeypad,
} from '@test/user-actions';
import { screen } from '@testing-library/react-native';

describe('bonuses', () => {
  test.each([
    { bonus: 'Petit au bout', option: 'Defence', expectedDefenderTotal: '−58' },
    { bonus: 'Defence’s poignée', option: 'Double, 13 trumps', expectedDefenderTotal: '−108' },
    { bonus: 'Chelem', option: 'Made, announced', expectedDefenderTotal: '−478' },
    { bonus: 'Chelem', option: 'Failed', expectedDefenderTotal: '+122' },
  ])(
    '"$bonus, $option" on a Garde won by 14 gives a defender $expectedDefenderTotal',
    async ({ bonus, option, expectedDefenderTotal }) => {
      await renderScoreboard(buildGame());
      await fillRound({ oudlers: 3, points: 50 });
      await pressButton('Details');

      await selectOption(bonus, option);
      await pressButton('Save');

      expect(getDisplayedTotals().Hugo).toBe(expectedDefenderTotal);
    },
  );

  test('a chelem by the defence on a Petite with 0 points scores -281', async () => {
    await renderScoreboard(buildGame());
    await fillRound({ contract: 'Petite', oudlers: 0, points: 0 });
    await pressButton('Chelem');
    await pressButton('Rare cases');

    await selectOption('Chelem', 'Defence');
    await pressButton('Save');

    expect(getDisplayedTotals().Hugo).toBe('+281');
  });

  test('two simple poignées on one side of a Garde won by 0 score 90', async () => {
    await renderScoreboard(buildGame({ playerCount: 5 }));
    await fillRound({ partner: 'Léo' });
    await pressButton('Poignée');
    await selectOption('Attack’s poignée', 'Simple');
    await pressButton('Rare cases');

    await selectOption('Second poignée, same side', 'Simple');
    await pressButton('Save');

    expect(getDisplayedTotals().Hugo).toBe('−90');
  });

  test.each([
    { field: 'Misère', expectedTotals: { Camille: '+140', Hugo: '−20', Inès: '−60' } },
    { field: 'Double Misère', expectedTotals: { Camille: '+130', Hugo: '+10', Inès: '−70' } },
  ])('every other player pays for a $field', async ({ field, expectedTotals }) => {
    await renderScoreboard(buildGame({ rules: { miseryEnabled: true } }));
    await fillRound();
    await pressButton('Misère');
    await pressButton('Rare cases');

    await pressControl('checkbox', `${field}, Hugo`);
    await pressButton('Save');

    expect(getDisplayedTotals()).toMatchObject(expectedTotals);
  });

  test('a petit au bout for an attack without oudlers shows a hint', async () => {
    await renderScoreboard(buildGame());
    await fillRound({ oudlers: 0 });
    await pressButton('Petit au bout');

    await selectOption('Petit au bout', 'Attack');

    expect(screen.getByText('Check: the attack won the Petit but has no oudler.')).toBeVisible();
  });

  test('the breakdown lists each term of the score', async () => {
    const rounds = [{ kind: 'passed' }];
    await renderScoreboard(buildGame({ rules: { pousseEnabled: true }, rounds }));
    await fillRound({ oudlers: 1, points: 61 });

    await pressButton('Details');
    await selectOption('Petit au bout', 'Attack');

    const expectedLines = [
      ['61 points, 51 needed'],
      ['Garde won by 10: (25 + 10) × 2', '+70'],
      ['Petit au bout, attack: 10 × 2', '+20'],
      ['After all passed', '×2'],
      ['Each defender pays', '180'],
    ];
    expect(screen.root).toHaveTextContent(expectedLines.flat().join(''), { exact: false });
  });
});

describe('rule variants', () => {
  test.each([
    { rules: { pousseContractEnabled: true }, contract: 'Pousse', points: 35, expected: '+47' },
    { rules: { marginRoundingStep: 5 }, contract: 'Garde', points: 39, expected: '+50' },
    { rules: { scoringMethod: 'fixedValue' }, contract: 'Garde', points: 35, expected: '+46' },
  ])(
    'with $rules, a $contract with $points points gives a defender $expected',
    async ({ rules, contract, points, expected }) => {
      await renderScoreboard(buildGame({ rules }));

      await recordRound({ contract, oudlers: 2, points });

      expect(getDisplayedTotals().Hugo).toBe(expected);
    },
  );

  test('four-handed play with 5 players has a dead dealer and no partner', async () => {
    await renderScoreboard(buildGame({ playerCount: 5, rules: { maxDealtPlayerCount: 4 } }));

    await fillRound({ taker: 'Hugo' });

    expect(getPreviewLabels()).toEqual(['Hugo +150', 'Inès −50', 'Léo −50', 'Margot −50']);
  });

  test('the default rules offer neither Pousse nor Misère', async () => {
    await renderScoreboard(buildGame());

    await pressButton('New round');

    expect(getLabels(/Pousse|Misère/)).toEqual([]);
  });
});

describe('penalty', () => {
  async function fillPenalty(amount: number) {
    await pressMenuItem('Add a penalty');
    await selectOption('Who pays', 'Camille');
    await typeOnKeypad(amount);
  }

  test('the payer pays each other player, and the dealer is unchanged', async () => {
    await renderScoreboard(buildGame());

    await fillPenalty(25);
    await pressButton('Save');

    expect(getHeaderLabels().slice(0, 2)).toEqual(['Camille, −75, Dealer', 'Hugo, +25, Leader']);
  });

  test('a pending Pousse still applies to the next contract', async () => {
    const rounds = [{ kind: 'passed' }];
    await renderScoreboard(buildGame({ rules: { pousseEnabled: true }, rounds }));
    await fillPenalty(10);
    await pressButton('Save');

    await fillRound();

    expect(getPreviewLabels()).toContain('Camille +300');
  });

  test('an amount of 0 disables Save', async () => {
    await renderScoreboard(buildGame());

    await fillPenalty(0);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
