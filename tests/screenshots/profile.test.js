import { clickButton } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

defineScene('Profile', { userId: 'sanne', path: 'profile', expectedText: 'te vernieuwen' });
defineScene('Profile-settings', {
  userId: 'alexandra',
  path: 'profile',
  prepare: (page) => page.getByRole('button', { name: 'Uitloggen' }).scrollIntoViewIfNeeded(),
  expectedText: 'Uitloggen',
});
defineScene('Profile-verifier', { userId: 'vera', path: 'profile', expectedText: '2 wachten op jou' });
defineScene('Profile-pending', { userId: 'tim', path: 'profile', expectedText: 'Over jou' });
defineScene('Privacy', { userId: 'sanne', path: 'privacy', expectedText: 'Wie ziet wat' });
defineScene('AccountDeletion', { userId: 'lucas', path: 'deletion', expectedText: 'Nu afronden' });
defineScene('About', { userId: 'sanne', path: 'about', expectedText: 'Met dank aan' });

for (const [name, path, rowName, expectedText] of [
  ['Help', 'help', /maar een deel/, 'blijft kandidaat'],
  ['PersonalDetailsSheet', 'profile', /Persoonlijke gegevens/, 'Account sinds'],
  ['IntroductionSheet', 'profile', /Praktijk en introductie/, 'Praktijknaam'],
  ['PhoneSheet', 'profile', /Telefoonnummer/, 'Hoe ben je te bereiken?'],
  ['HomeLocationSheet', 'profile', /Woonplaats/, 'Waar woon je?'],
  ['Profile-appearance', 'profile', /Weergave/, 'Donker'],
  ['ChangePasswordSheet', 'privacy', /Wachtwoord wijzigen/, 'Huidig wachtwoord'],
  ['DeleteAccountSheet', 'privacy', /Account verwijderen/, 'Uitgereikte facturen blijven'],
]) {
  defineScene(name, { userId: 'sanne', path, prepare: (page) => clickButton(page, rowName), expectedText });
}
