import {FOLLOW_WORDING, OUTCOME_WORDING} from '@replywren/contract';
import {expect, test} from './support';

for (const {language, label, activityTab} of [
  {language: 'es', label: 'Español', activityTab: 'Actividad'},
  {language: 'pt-BR', label: 'Português', activityTab: 'Atividade'},
] as const) {
  test(`a phone set to ${label} gets screens, reasons and the default prompt in it`, async ({
    seller,
    playground,
    phone,
  }) => {
    const {statuses, failures} = OUTCOME_WORDING[language];
    await seller.automate({requireFollow: true});
    await playground.open();

    await playground.choose('Language', label);
    await phone.openTab(activityTab);
    await expect
      .poll(async () => (await seller.get('/me')).body.language)
      .toBe(language);
    await playground.comment('price');

    await expect(playground.messages.getByRole('button')).toHaveText(
      FOLLOW_WORDING[language].buttonLabel,
    );
    await expect(phone.reply()).toContainText(statuses.waiting_follow);

    await playground.run('Use up quota');
    await seller.receiveComment('price', {handle: 'ana'});
    await expect(phone.reply('@ana')).toContainText(failures.limit_reached);
  });
}
